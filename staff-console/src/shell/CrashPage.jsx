import { mdiAlertCircleOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import StandalonePage from './StandalonePage';

export default function CrashPage() {
  const { t } = useTranslation();

  return (
    <StandalonePage>
      <EmptyState
        icon={mdiAlertCircleOutline}
        tone="error"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button onClick={() => window.location.reload()}>
          {t('crash.reload')}
        </Button>
      </EmptyState>
    </StandalonePage>
  );
}
