import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';

const ACTIVATION_DELAY_MS = 800;

/**
 * Ignores presses just after a status change. Otherwise a double click, or a
 * colleague's change that arrives just before a click, would skip a step.
 */
export default function NextStepButton({ order, isBusy, onClick }) {
  const { t } = useTranslation();
  const { type, status } = order;
  const [activatedStatus, setActivatedStatus] = useState(status);

  useEffect(() => {
    const timer = setTimeout(
      () => setActivatedStatus(status),
      ACTIVATION_DELAY_MS,
    );

    return () => clearTimeout(timer);
  }, [status]);

  return (
    <Button
      variant="primary"
      isBusy={isBusy || activatedStatus !== status}
      onClick={onClick}
    >
      {t(`orders.nextSteps.${type}.${status}`)}
    </Button>
  );
}
