import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../components/view/Chip';
import ChipRow from '../../components/view/ChipRow';
import { spacing } from '../../styles/layout';

export default function FilterChips({ filters, sheet }) {
  const { t } = useTranslation();
  const { categoryId, inStock, rx } = filters.values;

  function toggleRx(value) {
    filters.changeValues({ rx: rx === value ? null : value });
  }

  return (
    <ChipRow style={styles.row}>
      <Chip
        role="button"
        aria-checked={undefined}
        label={t('catalog.filters.category')}
        trailingIcon="chevron-down"
        isSelected={categoryId !== null}
        onPress={() => sheet.openPage('category')}
      />
      <Chip
        label={t(`catalog.filters.${filters.stockScope}`)}
        isSelected={inStock === true}
        onPress={sheet.toggleStockFilter}
      />
      <Chip
        label={t('product.rx')}
        isSelected={rx === true}
        onPress={() => toggleRx(true)}
      />
      <Chip
        label={t('product.otc')}
        isSelected={rx === false}
        onPress={() => toggleRx(false)}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
