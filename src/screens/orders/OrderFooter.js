import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../components/view/Button';
import StickyFooter from '../../components/view/StickyFooter';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import useWrite from '../../hooks/useWrite';
import { repeatOrder } from '../../redux/thunks/cartThunks';
import { spacing } from '../../styles/layout';
import { showToast } from '../../utils/showToast';

export default function OrderFooter({ order }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const navigation = useNavigation();
  const dispatch = useDispatch();

  function openCart(omittedLines) {
    const message = omittedLines
      .map(({ name, active }) =>
        t(active ? 'orders.repeat.cartFull' : 'orders.repeat.discontinued', {
          name,
        }),
      )
      .join('\n');

    if (omittedLines.length === order.lines.length) {
      showToast(message, { tone: 'error' });
    } else {
      navigation.navigate('Cart', {
        notice: message
          ? { title: t('orders.repeat.incomplete'), message }
          : undefined,
      });
    }
  }

  const [refillCart, { isPending }] = useWrite(
    () => dispatch(repeatOrder(order)),
    { onSuccess: openCart },
  );

  return (
    <StickyFooter>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={!isNarrow && 'chat-processing-outline'}
          label={t('orders.openChat')}
          style={styles.button}
          onPress={() => navigation.navigate('Chat')}
        />
        <Button
          variant="secondary"
          icon={!isNarrow && 'refresh'}
          label={t('orders.repeat.action')}
          isLoading={isPending}
          style={styles.button}
          onPress={() => refillCart()}
        />
      </View>
    </StickyFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
