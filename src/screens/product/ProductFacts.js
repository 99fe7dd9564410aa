import {
  formatDosage,
  formatForm,
  formatIngredient,
  formatManufacturer,
  formatPackSize,
} from '@calendula/domain/productLabels.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FactRow from './FactRow';

const FORMATTERS_BY_FIELD = {
  activeIngredient: formatIngredient,
  form: formatForm,
  dosage: formatDosage,
  packSize: formatPackSize,
  manufacturer: formatManufacturer,
};

export default function ProductFacts({ product }) {
  const { t } = useTranslation();
  const facts = Object.entries(FORMATTERS_BY_FIELD)
    .map(([field, formatValue]) => ({
      field,
      value: formatValue(product[field]),
    }))
    .filter(({ value }) => value !== null);

  return (
    <View>
      {facts.map(({ field, value }) => (
        <FactRow
          key={field}
          label={t(`product.facts.${field}`)}
          value={value}
        />
      ))}
    </View>
  );
}
