import { capitalizeText } from '@calendula/domain/capitalizeText.js';
import { getPageItems } from '@calendula/domain/client/pagination.js';
import { toMoscowMoment } from '@calendula/domain/moscowTime.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/view/EmptyState';
import ListCard from '../../components/view/ListCard';
import PagedList from '../../components/view/PagedList';
import SectionHeader from '../../components/view/SectionHeader';
import useNow from '../../hooks/useNow';
import { spacing } from '../../styles/layout';
import TransactionRow from './TransactionRow';

function formatMonth({ createdAt }) {
  return capitalizeText(toMoscowMoment(createdAt).format('MMMM YYYY'));
}

export default function TransactionList({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const transactions = useMemo(
    () => getPageItems(query.currentData),
    [query.currentData],
  );

  function renderTransaction({ item, index }) {
    const month = formatMonth(item);
    const startsMonth =
      index === 0 || month !== formatMonth(transactions[index - 1]);

    return (
      <>
        {startsMonth && <SectionHeader title={month} style={styles.month} />}
        <ListCard>
          <TransactionRow transaction={item} now={now} />
        </ListCard>
      </>
    );
  }

  if (transactions.length === 0) {
    return (
      <EmptyState
        icon="history"
        title={t('loyalty.history.emptyTitle')}
        message={t('loyalty.history.emptyMessage')}
        action={{
          label: t('loyalty.history.openCatalog'),
          onPress: () => navigation.popTo('Tabs', { screen: 'CatalogTab' }),
        }}
      />
    );
  }

  return (
    <PagedList
      query={query}
      data={transactions}
      renderItem={renderTransaction}
    />
  );
}

const styles = StyleSheet.create({
  month: { marginBottom: spacing.xs },
});
