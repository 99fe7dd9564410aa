import { useTranslation } from 'react-i18next';
import { useGetBonusTransactionsInfiniteQuery } from '../../api/loyaltyApi';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import TransactionList from './TransactionList';

export default function BonusHistoryScreen() {
  const { t } = useTranslation();
  const query = useGetBonusTransactionsInfiniteQuery();

  return (
    <Screen header={<ScreenHeader title={t('loyalty.history.title')} />}>
      <QueryState query={query}>
        {() => <TransactionList query={query} />}
      </QueryState>
    </Screen>
  );
}
