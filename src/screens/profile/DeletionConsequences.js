import { formatInteger } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { useGetActiveOrdersQuery } from '../../api/ordersApi';
import useLoyaltyCard from '../../components/loyalty/useLoyaltyCard';
import AppText from '../../components/view/AppText';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';

export default function DeletionConsequences() {
  const { t } = useTranslation();
  const balance = useLoyaltyCard().currentData?.balance;
  const activeOrderCount = useGetActiveOrdersQuery().currentData?.length;

  return (
    <>
      <ListCard>
        <ListRow
          icon="credit-card-outline"
          title={t('profile.deletion.card')}
          subtitle={
            balance > 0 &&
            t('profile.deletion.lostBonuses', {
              count: balance,
              amount: formatInteger(balance),
            })
          }
        />
        <ListRow
          icon="receipt-text-outline"
          title={t('profile.deletion.orders')}
          subtitle={
            activeOrderCount > 0 &&
            t('profile.deletion.cancelledOrders', { count: activeOrderCount })
          }
        />
        <ListRow icon="account-outline" title={t('profile.deletion.contact')} />
        <ListRow
          icon="calendar-check-outline"
          title={t('profile.deletion.calendar')}
        />
        <ListRow
          icon="chat-processing-outline"
          title={t('profile.deletion.chat')}
        />
      </ListCard>
      <AppText color="textSecondary">{t('profile.deletion.retention')}</AppText>
    </>
  );
}
