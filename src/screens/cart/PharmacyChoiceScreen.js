import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useGetCartCoverageQuery } from '../../api/cartApi';
import SearchField from '../../components/form/SearchField';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import usePharmacies from '../../hooks/usePharmacies';
import { selectCartRequest } from '../../redux/slices/cartSlice';
import { filterPharmacies } from '../../utils/filterPharmacies';
import PharmacyChoiceList from './PharmacyChoiceList';

export default function PharmacyChoiceScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const { lines } = useSelector(selectCartRequest);
  const coverageQuery = useGetCartCoverageQuery(lines);
  const { query: pharmaciesQuery, pharmacies } = usePharmacies();

  return (
    <Screen
      header={
        <ScreenHeader title={t('cart.choice.title')} hasCartButton={false}>
          <SearchField
            value={text}
            label={t('pharmacies.filters.search')}
            placeholder={t('pharmacies.filters.placeholder')}
            onChangeText={setText}
          />
        </ScreenHeader>
      }
    >
      <QueryState
        query={pharmaciesQuery.currentData ? coverageQuery : pharmaciesQuery}
      >
        {() => (
          <PharmacyChoiceList
            pharmacies={filterPharmacies(pharmacies, { text })}
            coverageQuery={coverageQuery}
            onFilterReset={() => setText('')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
