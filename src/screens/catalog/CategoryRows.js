import { formatInteger } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatProductCount } from '../../components/category/formatProductCount';
import AppText from '../../components/view/AppText';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import { sizes } from '../../styles/layout';

export default function CategoryRows({ categories, onSelect }) {
  const { t } = useTranslation();

  return (
    <ListCard>
      {categories.map(({ id, name, productCount }) => (
        <ListRow
          key={id}
          title={name}
          aria-label={`${name}, ${formatProductCount(t, productCount)}`}
          trailing={
            <AppText color="textSecondary">
              {formatInteger(productCount)}
            </AppText>
          }
          style={styles.row}
          onPress={() => onSelect(id)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button },
});
