import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Logo from '../../components/artwork/Logo';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import SignInPrompt from '../../components/view/SignInPrompt';
import { selectIsSignedIn } from '../../redux/slices/sessionSlice';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import Composer from './Composer';
import EmergencyNotice from './EmergencyNotice';
import Thread from './Thread';

export default function ChatScreen({ route }) {
  const { t } = useTranslation();
  const isSignedIn = useSelector(selectIsSignedIn);

  const header = (
    <ScreenHeader
      title={t('chat.title')}
      subtitle={t('chat.subtitle')}
      leading={
        <View style={styles.avatar}>
          <Logo size={32} />
        </View>
      }
    />
  );

  if (!isSignedIn) {
    return (
      <Screen header={header}>
        <SignInPrompt
          icon="chat-processing-outline"
          title={t('chat.signIn.title')}
          message={t('chat.signIn.message')}
        />
        <EmergencyNotice style={styles.notice} />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<Composer initialProduct={route.params?.product} />}
      offlineMessage={t('chat.offline')}
    >
      <Thread />
    </Screen>
  );
}

const styles = StyleSheet.create({
  avatar: {
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  notice: { margin: spacing.lg },
});
