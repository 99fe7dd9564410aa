import { useTranslation } from 'react-i18next';
import Button from '../../components/view/Button';
import StickyFooter from '../../components/view/StickyFooter';
import LookupError from './LookupError';

export default function CameraFooter({ lookup, onManualEntryPress }) {
  const { t } = useTranslation();

  return (
    <StickyFooter>
      {lookup.error ? (
        <LookupError lookup={lookup} />
      ) : (
        <Button
          variant="secondary"
          icon="keyboard-outline"
          label={t(
            lookup.isPending ? 'scanner.searching' : 'scanner.manual.open',
          )}
          isLoading={lookup.isPending}
          onPress={onManualEntryPress}
        />
      )}
    </StickyFooter>
  );
}
