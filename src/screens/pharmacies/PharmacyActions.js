import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/view/Button';
import IconButton from '../../components/view/IconButton';
import useCallPhone from '../../hooks/useCallPhone';
import { sizes, spacing } from '../../styles/layout';

export default function PharmacyActions({ phone, isCompact = false, onOrder }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();

  return (
    <View style={styles.actions}>
      <Button
        label={t('pharmacies.orderHere')}
        size={isCompact ? 'small' : 'large'}
        style={styles.orderButton}
        onPress={onOrder}
      />
      {phone && (
        <IconButton
          icon="phone-outline"
          label={t('pharmacies.call')}
          variant="secondary"
          size={isCompact ? sizes.touchTarget : sizes.button}
          onPress={() => callPhone(phone)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  orderButton: { flex: 1 },
});
