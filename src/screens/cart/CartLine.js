import { formatKopecks } from '@calendula/domain/money.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Price from '../../components/product/Price';
import ProductLine from '../../components/product/ProductLine';
import QuantityStepper from '../../components/product/QuantityStepper';
import AppText from '../../components/view/AppText';
import useCartQty from '../../hooks/useCartQty';
import LineErrorNotice from './LineErrorNotice';

export default function CartLine({ line, type, pharmacyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [qty, setQty] = useCartQty(line);

  const price =
    qty > 1 ? (
      <>
        <Price variant="subtitle" priceKopecks={line.priceKopecks * qty} />
        <AppText variant="caption" color="textSecondary">
          {t('cart.line.unitPrice', {
            price: formatKopecks(line.priceKopecks),
          })}
        </AppText>
      </>
    ) : (
      <Price
        variant="subtitle"
        priceKopecks={line.priceKopecks}
        oldPriceKopecks={line.regularPriceKopecks}
      />
    );

  return (
    <>
      <ProductLine
        product={line}
        note={line.rx && t('cart.line.prescriptionNote')}
        price={price}
        control={
          <QuantityStepper
            qty={qty}
            productName={line.name}
            onChange={setQty}
          />
        }
        onPress={() => navigation.navigate('Product', { productId: line.id })}
      />
      {line.error && (
        <LineErrorNotice
          line={line}
          type={type}
          pharmacyId={pharmacyId}
          onQtyChange={setQty}
        />
      )}
    </>
  );
}
