import { formatPhone } from '@calendula/domain/phone.js';
import { isProfileComplete } from '@calendula/domain/schemas/users.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FulfilmentCard from '../../components/order/FulfilmentCard';
import OrderLineRow from '../../components/order/OrderLineRow';
import OrderTotal from '../../components/order/OrderTotal';
import PriceBreakdown from '../../components/order/PriceBreakdown';
import Card from '../../components/view/Card';
import ListRow from '../../components/view/ListRow';
import Notice from '../../components/view/Notice';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import SectionHeader from '../../components/view/SectionHeader';

/** While `isUnconfirmed`, the rows that change the cart are hidden: a changed cart is a second order. */
export default function CheckoutSummary({ quote, type, user, isUnconfirmed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = isProfileComplete(user)
    ? { title: user.name, subtitle: formatPhone(user.phone) }
    : { title: t('checkout.addContact') };

  return (
    <ScreenScrollView>
      {isUnconfirmed ? (
        <Notice
          tone="error"
          title={t('checkout.unconfirmed.title')}
          message={t('checkout.unconfirmed.message')}
        />
      ) : (
        <FulfilmentCard type={type} deliverySlots={quote.deliverySlots}>
          <ListRow
            {...contact}
            icon="account-outline"
            onPress={() => navigation.navigate('ProfileForm')}
          />
        </FulfilmentCard>
      )}
      {quote.lines.some(line => line.rx) && (
        <Notice
          icon="file-document-outline"
          title={t('cart.line.prescriptionNote')}
        />
      )}
      <Card>
        <SectionHeader
          title={t('orders.lines')}
          action={
            !isUnconfirmed && {
              label: t('checkout.edit'),
              onPress: navigation.goBack,
            }
          }
        />
        {quote.lines.map(line => (
          <OrderLineRow key={line.productId} line={line} />
        ))}
      </Card>
      <Card>
        <PriceBreakdown
          totals={quote}
          couponCode={quote.coupon?.code}
          type={type}
        />
        <OrderTotal totals={quote} label={t('orders.total')} />
      </Card>
    </ScreenScrollView>
  );
}
