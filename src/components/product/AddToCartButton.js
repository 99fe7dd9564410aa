import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useCartQty from '../../hooks/useCartQty';
import { sizes } from '../../styles/layout';
import Button from '../view/Button';
import QuantityStepper from './QuantityStepper';

export default function AddToCartButton({ product, style }) {
  const { t } = useTranslation();
  const [qty, setQty] = useCartQty(product);

  if (qty > 0) {
    // FlashList reuses this component, and an open quantity sheet must not change its product.
    return (
      <QuantityStepper
        key={product.id}
        qty={qty}
        productName={product.name}
        style={style}
        onChange={setQty}
      />
    );
  }

  return (
    <Button
      size="small"
      label={t('common.cart.add')}
      aria-label={t('common.cart.addProduct', { name: product.name })}
      style={[styles.button, style]}
      onPress={() => setQty(1)}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.stepperWidth },
});
