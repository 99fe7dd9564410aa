import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/view/Button';
import IconButton from '../../components/view/IconButton';
import useCallPhone from '../../hooks/useCallPhone';
import { sizes, spacing } from '../../styles/layout';

export default function PharmacyActions({
  pharmacy,
  isCompact = false,
  onOrder,
}) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const { phone, stock } = pharmacy;

  return (
    <View style={styles.actions}>
      <Button
        label={t('pharmacies.orderHere')}
        value={
          stock?.qty > 0 ? formatKopecks(stock.finalPriceKopecks) : undefined
        }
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
