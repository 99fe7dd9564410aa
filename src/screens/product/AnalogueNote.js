import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import Notice from '../../components/view/Notice';
import { spacing } from '../../styles/layout';

export default function AnalogueNote({ product }) {
  const { t } = useTranslation();

  return (
    <View style={styles.note}>
      <AppText color="textSecondary">{t('product.analogues.hint')}</AppText>
      {product.rx && (
        <Notice
          tone="pending"
          icon="doctor"
          message={t('product.analogues.askDoctor')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.sm, marginBottom: spacing.sm },
});
