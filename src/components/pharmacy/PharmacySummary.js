import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectFavoritePharmacyId } from '../../redux/slices/sessionSlice';
import { sizes, spacing } from '../../styles/layout';
import AppText from '../view/AppText';
import FavoriteMark from './FavoriteMark';
import MetroLabel from './MetroLabel';
import OpeningStatus from './OpeningStatus';
import StockBadge from './StockBadge';
import StockPrice from './StockPrice';
import StockTimestamp from './StockTimestamp';

/** `stock` is the pharmacy's stock row for the product in context, if there is one. */
export default function PharmacySummary({ pharmacy, stock, style }) {
  const isFavorite = useSelector(selectFavoritePharmacyId) === pharmacy.id;

  return (
    <View style={[styles.summary, style]}>
      <View style={styles.row}>
        <View style={styles.title}>
          <AppText variant="subtitle" style={styles.address}>
            {pharmacy.address}
          </AppText>
          {isFavorite && <FavoriteMark size={sizes.iconSmall} />}
        </View>
        {stock && <StockPrice stock={stock} />}
      </View>
      <MetroLabel pharmacy={pharmacy} />
      <View style={styles.row}>
        <OpeningStatus pharmacy={pharmacy} />
        {stock && <StockBadge qty={stock.qty} />}
      </View>
      {stock && <StockTimestamp stock={stock} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  address: { flexShrink: 1 },
});
