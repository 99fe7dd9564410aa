import { StyleSheet, View } from 'react-native';
import StockBadge from '../../components/pharmacy/StockBadge';
import StockPrice from '../../components/pharmacy/StockPrice';
import StockTimestamp from '../../components/pharmacy/StockTimestamp';
import { spacing } from '../../styles/layout';

export default function StockRow({ stock }) {
  return (
    <View style={styles.row}>
      <StockPrice stock={stock} />
      <StockBadge qty={stock.qty} />
      <StockTimestamp stock={stock} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
