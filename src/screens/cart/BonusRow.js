import { MAX_BONUS_SPEND_PERCENT } from '@calendula/domain/bonuses.js';
import { formatInteger } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Logo from '../../components/artwork/Logo';
import Toggle from '../../components/form/Toggle';
import AppText from '../../components/view/AppText';
import ListRow from '../../components/view/ListRow';
import useSheet from '../../hooks/useSheet';
import {
  cartBonusSpendChanged,
  selectCart,
} from '../../redux/slices/cartSlice';
import { sizes, spacing } from '../../styles/layout';
import BonusSheet from './BonusSheet';

// The maximum is requested as the whole balance: the server lowers it to the cap as the cart changes.
export default function BonusRow({ quote }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { bonusSpent: requestedBonusSpend } = useSelector(selectCart);
  const { sheetProps, openSheet, closeSheet } = useSheet();

  function changeBonusSpend(amount) {
    dispatch(cartBonusSpendChanged(amount));
    closeSheet();
  }

  return (
    <View style={styles.row}>
      <ListRow
        leading={<Logo size={sizes.icon} />}
        title={t('cart.bonuses.spend', {
          count: quote.bonusSpent || quote.maxBonusSpend,
          amount: formatInteger(quote.bonusSpent || quote.maxBonusSpend),
          balance: formatInteger(quote.bonusBalance),
        })}
        subtitle={
          <AppText variant="caption" color="textSecondary">
            {`${t('cart.bonuses.limit', { percent: MAX_BONUS_SPEND_PERCENT })} · `}
            <AppText variant="caption" weight="bold" color="accentText">
              {t('cart.bonuses.change')}
            </AppText>
          </AppText>
        }
        hasChevron={false}
        style={styles.texts}
        onPress={openSheet}
      />
      <Toggle
        label={t('cart.bonuses.title')}
        isChecked={requestedBonusSpend > 0}
        onChange={isChecked =>
          changeBonusSpend(isChecked ? quote.bonusBalance : 0)
        }
      />
      <BonusSheet {...sheetProps} quote={quote} onSubmit={changeBonusSpend} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, marginRight: spacing.sm },
});
