import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ConfirmSheet from '../../components/modals/ConfirmSheet';
import Button from '../../components/view/Button';
import ScreenHeader from '../../components/view/ScreenHeader';
import UnderlineTabs from '../../components/view/UnderlineTabs';
import useRequireSignIn from '../../hooks/useRequireSignIn';
import useSheet from '../../hooks/useSheet';
import { cartCleared, cartTypeSelected } from '../../redux/slices/cartSlice';

export default function CartHeader({ type, isEmpty }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const requireSignIn = useRequireSignIn();
  const { sheetProps, openSheet, closeSheet } = useSheet();

  function handleTypeChange(nextType) {
    const selectType = () => dispatch(cartTypeSelected(nextType));

    if (nextType === 'delivery') {
      requireSignIn(selectType);
    } else {
      selectType();
    }
  }

  function clearCart() {
    dispatch(cartCleared());
    closeSheet();
  }

  return (
    <ScreenHeader
      title={t('cart.title')}
      hasCartButton={false}
      trailing={
        !isEmpty && (
          <Button
            variant="text"
            size="small"
            label={t('cart.clear.action')}
            onPress={openSheet}
          />
        )
      }
    >
      {!isEmpty && (
        <UnderlineTabs
          tabs={[
            {
              value: 'pickup',
              label: t('cart.types.pickup'),
              icon: 'storefront-outline',
            },
            {
              value: 'delivery',
              label: t('cart.types.delivery'),
              icon: 'truck-outline',
            },
          ]}
          value={type}
          onChange={handleTypeChange}
        />
      )}
      <ConfirmSheet
        isDestructive
        {...sheetProps}
        title={t('cart.clear.title')}
        message={t('cart.clear.message')}
        confirmLabel={t('cart.clear.confirm')}
        onConfirm={clearCart}
      />
    </ScreenHeader>
  );
}
