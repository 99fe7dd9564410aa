import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import PharmacySummary from '../../components/pharmacy/PharmacySummary';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import Card from '../../components/view/Card';
import Notice from '../../components/view/Notice';
import QueryState from '../../components/view/QueryState';
import usePharmacies from '../../hooks/usePharmacies';
import useWrite from '../../hooks/useWrite';
import { changeFavoritePharmacy } from '../../redux/thunks/sessionThunks';
import { colors } from '../../styles/colors';

const MAX_OPTION_COUNT = 3;

/** Offers the nearest pharmacies as the favorite that the stock filter needs. */
export default function FavoritePharmacyOptions({ filters, sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { query, pharmacies } = usePharmacies();
  const [errorMessage, setErrorMessage] = useState(null);

  function enableStockFilter() {
    filters.changeValues({ inStock: true });
    sheet.closeSheet();
  }

  function openAllPharmacies() {
    enableStockFilter();
    sheet.closeAndRun(() =>
      navigation.navigate('PharmacyMap', { initialView: 'list' }),
    );
  }

  const [selectPharmacy] = useWrite(
    pharmacyId => dispatch(changeFavoritePharmacy(pharmacyId)),
    {
      onSuccess: enableStockFilter,
      // A toast would be hidden under the sheet.
      onError: error => {
        setErrorMessage(error.message);
        return true;
      },
    },
  );

  return (
    <>
      <AppText color="textSecondary">{t('catalog.favorite.message')}</AppText>
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      <QueryState isCompact query={query}>
        {() =>
          pharmacies.slice(0, MAX_OPTION_COUNT).map(pharmacy => (
            <Card
              key={pharmacy.id}
              style={styles.option}
              onPress={() => selectPharmacy(pharmacy.id)}
            >
              <PharmacySummary pharmacy={pharmacy} />
            </Card>
          ))
        }
      </QueryState>
      <Button
        variant="secondary"
        label={t('catalog.favorite.other')}
        onPress={openAllPharmacies}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 1, borderColor: colors.border },
});
