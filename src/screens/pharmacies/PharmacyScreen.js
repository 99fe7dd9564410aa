import { useTranslation } from 'react-i18next';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import StickyFooter from '../../components/view/StickyFooter';
import useOrderHere from '../../hooks/useOrderHere';
import InactivePharmacyState from './InactivePharmacyState';
import PharmacyActions from './PharmacyActions';
import PharmacyDetails from './PharmacyDetails';
import useStockedPharmacies from './useStockedPharmacies';

export default function PharmacyScreen({ navigation, route }) {
  const { pharmacyId, productId, minQty } = route.params;
  const { t } = useTranslation();
  const { query, pharmacies, product, refetchAll } =
    useStockedPharmacies(productId);
  const orderHere = useOrderHere({ product, minQty });
  const pharmacy =
    query.currentData && pharmacies.find(({ id }) => id === pharmacyId);

  return (
    <Screen
      header={<ScreenHeader title={t('pharmacies.title')} />}
      footer={
        pharmacy && (
          <StickyFooter>
            <PharmacyActions
              phone={pharmacy.phone}
              onOrder={() => orderHere(pharmacyId)}
            />
          </StickyFooter>
        )
      }
    >
      <QueryState query={query}>
        {() =>
          pharmacy ? (
            <PharmacyDetails
              pharmacy={pharmacy}
              product={product}
              onShowOnMap={() =>
                navigation.push('PharmacyMap', { pharmacyId, productId })
              }
              onRefresh={refetchAll}
            />
          ) : (
            <InactivePharmacyState productId={productId} />
          )
        }
      </QueryState>
    </Screen>
  );
}
