import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import Card from '../../components/view/Card';
import IconTile from '../../components/view/IconTile';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import { spacing } from '../../styles/layout';
import EmergencyNotice from './EmergencyNotice';

export default function EmptyThread() {
  const { t } = useTranslation();

  const topics = [
    { icon: 'swap-horizontal', text: t('chat.empty.analogue') },
    { icon: 'pill', text: t('chat.empty.usage') },
    { icon: 'file-document-outline', text: t('chat.empty.prescription') },
  ];

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <AppText role="heading" variant="title">
          {t('chat.empty.title')}
        </AppText>
        {topics.map(({ icon, text }) => (
          <View key={icon} style={styles.topic}>
            <IconTile icon={icon} />
            <AppText variant="bodyLarge" style={styles.topicText}>
              {text}
            </AppText>
          </View>
        ))}
      </Card>
      <EmergencyNotice />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  topic: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topicText: { flex: 1 },
});
