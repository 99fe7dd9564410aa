import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/view/EmptyState';
import PagedList from '../../components/view/PagedList';
import useNow from '../../hooks/useNow';
import {
  cartPharmacySelected,
  selectCartLines,
  selectCartPharmacyId,
} from '../../redux/slices/cartSlice';
import PharmacyChoiceCard from './PharmacyChoiceCard';
import { sortPharmacyChoices } from './sortPharmacyChoices';

export default function PharmacyChoiceList({
  pharmacies,
  coverageQuery,
  onFilterReset,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const now = useNow();
  const selectedPharmacyId = useSelector(selectCartPharmacyId);
  const productNamesById = new Map(
    useSelector(selectCartLines).map(line => [
      line.productId,
      line.product.name,
    ]),
  );

  function selectPharmacy(pharmacyId) {
    dispatch(cartPharmacySelected(pharmacyId));
    navigation.goBack();
  }

  if (pharmacies.length === 0) {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title={t('cart.choice.empty')}
        action={{ label: t('cart.choice.showAll'), onPress: onFilterReset }}
      />
    );
  }

  return (
    <PagedList
      query={coverageQuery}
      data={sortPharmacyChoices({
        pharmacies,
        coverage: coverageQuery.currentData,
        now,
      })}
      keyExtractor={choice => choice.pharmacyId}
      renderItem={({ item: choice }) => (
        <PharmacyChoiceCard
          choice={choice}
          productNamesById={productNamesById}
          isSelected={choice.pharmacyId === selectedPharmacyId}
          onPress={() => selectPharmacy(choice.pharmacyId)}
        />
      )}
    />
  );
}
