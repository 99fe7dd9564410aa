import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/view/Button';
import ListCard from '../../components/view/ListCard';
import useNow from '../../hooks/useNow';
import ExpiryRow from './ExpiryRow';

const COLLAPSED_ROW_COUNT = 3;

export default function ExpiringBonuses({ expiringBonuses }) {
  const { t } = useTranslation();
  const today = getMoscowDate(useNow());
  const [isExpanded, setIsExpanded] = useState(false);

  if (expiringBonuses.length === 0) {
    return null;
  }

  const visibleExpiries = isExpanded
    ? expiringBonuses
    : expiringBonuses.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <ListCard>
      {visibleExpiries.map(expiry => (
        <ExpiryRow key={expiry.expiresAt} expiry={expiry} today={today} />
      ))}
      {expiringBonuses.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          size="small"
          label={t(
            isExpanded
              ? 'loyalty.expiring.collapse'
              : 'loyalty.expiring.expand',
          )}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}
