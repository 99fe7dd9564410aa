import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findCategory } from '../../components/category/categoryTree';
import useCategories from '../../components/category/useCategories';
import Toggle from '../../components/form/Toggle';
import Chip from '../../components/view/Chip';
import ChipRow from '../../components/view/ChipRow';
import Divider from '../../components/view/Divider';
import ListRow from '../../components/view/ListRow';
import usePharmacy from '../../hooks/usePharmacy';

export default function FilterOptions({ filters, sheet }) {
  const { t } = useTranslation();
  const { categories } = useCategories();
  const { pharmacy } = usePharmacy(filters.stockPharmacyId);

  const category = findCategory(categories, filters.values.categoryId);
  const stockLabel = t(`catalog.filters.${filters.stockScope}`);
  const rxOptions = [
    { rx: null, label: t('catalog.filters.anyPrescription') },
    { rx: true, label: t('product.rx') },
    { rx: false, label: t('product.otc') },
  ];

  return (
    <View>
      <ListRow
        title={t('catalog.filters.category')}
        subtitle={category?.name ?? t('catalog.allCategories')}
        onPress={() => sheet.openPage('category')}
      />
      <Divider />
      <ListRow
        title={stockLabel}
        subtitle={
          filters.stockPharmacyId
            ? pharmacy?.address
            : t('catalog.filters.choosePharmacy')
        }
        trailing={
          <Toggle
            label={stockLabel}
            isChecked={filters.values.inStock === true}
            onChange={sheet.toggleStockFilter}
          />
        }
      />
      <Divider />
      <ListRow title={t('catalog.filters.prescription')} />
      <ChipRow isWrapped>
        {rxOptions.map(({ rx, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={filters.values.rx === rx}
            onPress={() => filters.changeValues({ rx })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
