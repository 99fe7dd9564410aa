import {
  formatFullDate,
  formatRelativeDateTime,
} from '@calendula/domain/client/formatDate.js';
import { formatInteger } from '@calendula/domain/money.js';
import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/view/AppText';
import ListRow from '../../components/view/ListRow';

function getTitle(t, { type, reason, orderNumber }) {
  if (type === 'adjustment') {
    return reason;
  }

  return orderNumber
    ? t(`loyalty.history.orderTypes.${type}`, { number: orderNumber })
    : t(`loyalty.history.types.${type}`);
}

export default function TransactionRow({ transaction, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { amount, orderId, pharmacyAddress, expiresAt, createdAt } =
    transaction;
  const isCredit = amount > 0;

  const details = [
    [formatRelativeDateTime(createdAt, now), pharmacyAddress]
      .filter(Boolean)
      .join(' · '),
    expiresAt &&
      expiresAt >= getMoscowDate(now) &&
      t('loyalty.history.validUntil', { date: formatFullDate(expiresAt) }),
  ];

  return (
    <ListRow
      accessible
      title={getTitle(t, transaction)}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={
        <AppText
          variant="subtitle"
          weight="black"
          color={isCredit ? 'success' : 'text'}
        >
          {isCredit && '+'}
          {formatInteger(amount)}
        </AppText>
      }
      onPress={
        orderId
          ? () => navigation.navigate('OrderDetail', { orderId })
          : undefined
      }
    />
  );
}
