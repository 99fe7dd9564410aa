import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCartLineCount } from '../../redux/slices/cartSlice';
import CountBadge from './CountBadge';
import IconButton from './IconButton';

export default function CartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lineCount = useSelector(selectCartLineCount);

  const hasLines = lineCount > 0;
  const label = hasLines
    ? t('common.cart.filled', { count: lineCount })
    : t('common.cart.empty');

  return (
    <View>
      <IconButton
        icon="cart-outline"
        variant="primary"
        label={label}
        onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
      />
      {hasLines && <CountBadge count={lineCount} />}
    </View>
  );
}
