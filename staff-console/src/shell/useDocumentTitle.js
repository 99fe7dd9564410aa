import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { formatBadgeCount } from './formatBadgeCount';

export default function useDocumentTitle(pendingCount) {
  const { t } = useTranslation();
  const prefix = pendingCount > 0 ? `(${formatBadgeCount(pendingCount)}) ` : '';
  const title = `${prefix}${t('common.appName')} · ${t('common.consoleName')}`;

  useEffect(() => {
    document.title = title;
  }, [title]);
}
