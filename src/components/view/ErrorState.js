import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';
import Notice from './Notice';

/** `isCompact` suits one failed section of a screen. */
export default function ErrorState({ error, isCompact = false, onRetry }) {
  const { t } = useTranslation();
  const Container = isCompact ? Notice : EmptyState;

  return (
    <Container
      icon="cloud-alert-outline"
      tone="error"
      title={t('common.loadFailed')}
      message={error.message}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}
