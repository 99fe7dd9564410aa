import { PRODUCT_SORTS } from '@calendula/domain/schemas/products.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RadioRow from '../../components/form/RadioRow';

export default function SortOptions({ sort, onChange, onDone }) {
  const { t } = useTranslation();

  function selectOption(option) {
    onChange(option);
    onDone();
  }

  return (
    <View role="radiogroup">
      {PRODUCT_SORTS.map(option => (
        <RadioRow
          key={option}
          title={t(`catalog.sort.${option}`)}
          isSelected={option === sort}
          onPress={() => selectOption(option)}
        />
      ))}
    </View>
  );
}
