import { getPageItems } from '@calendula/domain/client/pagination.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useGetOrdersInfiniteQuery } from '../../api/ordersApi';
import EmptyState from '../../components/view/EmptyState';
import PagedList from '../../components/view/PagedList';
import QueryState from '../../components/view/QueryState';
import useNow from '../../hooks/useNow';
import OrderCard from './OrderCard';

export default function OrderList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const query = useGetOrdersInfiniteQuery();

  function renderOrders(pages) {
    const orders = getPageItems(pages);

    return orders.length > 0 ? (
      <PagedList
        query={query}
        data={orders}
        renderItem={({ item }) => <OrderCard order={item} now={now} />}
      />
    ) : (
      <EmptyState
        icon="receipt-text-outline"
        title={t('orders.empty.title')}
        message={t('orders.empty.message')}
        action={{
          label: t('cart.empty.action'),
          onPress: () => navigation.popTo('Tabs', { screen: 'CatalogTab' }),
        }}
      />
    );
  }

  return <QueryState query={query}>{renderOrders}</QueryState>;
}
