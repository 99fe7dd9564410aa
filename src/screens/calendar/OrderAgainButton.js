import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../components/view/Button';
import useWrite from '../../hooks/useWrite';
import { repeatOrder } from '../../redux/thunks/cartThunks';
import { showToast } from '../../utils/showToast';

/** Puts the product of `course` into the cart and opens the cart. */
export default function OrderAgainButton({ course }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function handleAdded([rejectedLine]) {
    if (!rejectedLine) {
      navigation.navigate('Cart');
      return;
    }

    const messageKey = rejectedLine.active
      ? 'validation.tooManyLines'
      : 'calendar.courses.productUnavailable';
    showToast(t(messageKey), { tone: 'error' });
  }

  const [addToCart, { isPending }] = useWrite(
    () =>
      dispatch(
        repeatOrder({ lines: [{ productId: course.productId, qty: 1 }] }),
      ),
    { onSuccess: handleAdded },
  );

  return (
    <Button
      variant="text"
      size="small"
      icon="cart-plus"
      label={t('calendar.courses.orderAgain')}
      aria-label={`${t('calendar.courses.orderAgain')}: ${course.title}`}
      isLoading={isPending}
      onPress={() => addToCart()}
    />
  );
}
