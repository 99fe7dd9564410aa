import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/view/Button';
import Notice from '../../components/view/Notice';
import useSheet from '../../hooks/useSheet';
import { cartTypeSelected } from '../../redux/slices/cartSlice';
import { replaceWithAnalogue } from '../../redux/thunks/cartThunks';
import { spacing } from '../../styles/layout';
import AnalogueSheet from './AnalogueSheet';
import useReplacementAnalogues from './useReplacementAnalogues';

export default function LineErrorNotice({
  line,
  type,
  pharmacyId,
  onQtyChange,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const analogues = useReplacementAnalogues({ line, pharmacyId, type });
  const { sheetProps, openSheet, closeAndRun } = useSheet();

  const { qty, availableQty, error } = line;
  const isStockError = error.code === 'INSUFFICIENT_STOCK';
  const stockMessageKey =
    availableQty > 0
      ? `cart.line.partialStock.${type}`
      : `cart.line.noStock.${type}`;

  const actions = [
    {
      isOffered: isStockError && availableQty > 0,
      label: t('cart.line.keep', { qty: availableQty }),
      onPress: () => onQtyChange(availableQty),
    },
    {
      isOffered: isStockError,
      label: t(`cart.line.otherPharmacy.${type}`),
      onPress: () => navigation.navigate('PharmacyChoice'),
    },
    {
      isOffered: analogues.length > 0,
      label: t('cart.line.chooseAnalogue'),
      onPress: openSheet,
    },
    {
      isOffered: !isStockError && line.active,
      label: t('cart.line.switchToPickup'),
      onPress: () => dispatch(cartTypeSelected('pickup')),
    },
    {
      isOffered: true,
      label: t('cart.line.remove'),
      onPress: () => onQtyChange(0),
    },
  ].filter(action => action.isOffered);

  return (
    <Notice
      tone="error"
      title={
        isStockError ? t(stockMessageKey, { qty, availableQty }) : error.message
      }
      style={styles.notice}
    >
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Button
            key={label}
            variant="surface"
            size="small"
            label={label}
            aria-label={`${label}: ${line.name}`}
            style={styles.action}
            onPress={onPress}
          />
        ))}
      </View>
      <AnalogueSheet
        {...sheetProps}
        analogues={analogues}
        onSelect={analogue =>
          closeAndRun(() => dispatch(replaceWithAnalogue(line, analogue)))
        }
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: -spacing.xs,
    marginBottom: spacing.md,
    padding: spacing.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.xs },
});
