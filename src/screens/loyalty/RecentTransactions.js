import { getPageItems } from '@calendula/domain/client/pagination.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import QueryState from '../../components/view/QueryState';
import SectionHeader from '../../components/view/SectionHeader';
import SkeletonList from '../../components/view/SkeletonList';
import useNow from '../../hooks/useNow';
import TransactionRow from './TransactionRow';

const RECENT_TRANSACTION_COUNT = 3;

export default function RecentTransactions({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const transactions = getPageItems(query.currentData).slice(
    0,
    RECENT_TRANSACTION_COUNT,
  );
  const isEmpty = transactions.length === 0;

  return (
    <>
      <SectionHeader
        title={t('loyalty.history.recent')}
        action={
          isEmpty
            ? null
            : {
                label: t('loyalty.history.showAll'),
                onPress: () => navigation.navigate('BonusHistory'),
              }
        }
      />
      <QueryState
        isCompact
        query={query}
        skeleton={<SkeletonList rowCount={1} isPadded={false} />}
      >
        {() => (
          <ListCard>
            {isEmpty && (
              <ListRow
                icon="history"
                title={t('loyalty.history.emptyTitle')}
                subtitle={t('loyalty.history.emptyMessage')}
              />
            )}
            {transactions.map(transaction => (
              <TransactionRow
                key={transaction.id}
                transaction={transaction}
                now={now}
              />
            ))}
          </ListCard>
        )}
      </QueryState>
    </>
  );
}
