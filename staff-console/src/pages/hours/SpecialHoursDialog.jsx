import { useTranslation } from 'react-i18next';
import { useSaveSpecialHoursMutation } from '../../api/pharmaciesApi';
import FormDialog from '../../components/dialogs/FormDialog';
import FormField from '../../components/form/FormField';
import FormSegmentedControl from '../../components/form/FormSegmentedControl';
import PharmacyOptions from '../../components/PharmacyOptions';
import IntervalFields from './IntervalFields';
import {
  EMPTY_SPECIAL_HOURS_VALUES,
  specialHoursFormSchema,
  toSpecialHoursValues,
} from './specialHoursForm';

const MODES = ['open', 'closed'];

/** A null `entry` creates one. The date and pharmacy identify an entry, so they cannot be edited. */
export default function SpecialHoursDialog({ entry, onClose }) {
  const { t } = useTranslation();
  const [saveSpecialHours] = useSaveSpecialHoursMutation();
  const isExisting = entry !== null;

  return (
    <FormDialog
      title={t('hours.edit')}
      successMessage={t('hours.saved')}
      initialValues={
        isExisting ? toSpecialHoursValues(entry) : EMPTY_SPECIAL_HOURS_VALUES
      }
      schema={specialHoursFormSchema}
      onSubmit={saveSpecialHours}
      onClose={onClose}
    >
      <FormField
        name="date"
        type="date"
        label={t('hours.date')}
        disabled={isExisting}
      />
      <FormField
        name="pharmacyId"
        as="select"
        label={t('pharmacies.pharmacy')}
        hint={t('hours.pharmacyHint')}
        disabled={isExisting}
      >
        <PharmacyOptions />
      </FormField>
      <FormSegmentedControl
        name="mode"
        label={t('hours.schedule')}
        options={MODES}
        getOptionLabel={mode => t(`hours.modes.${mode}`)}
      />
      <IntervalFields />
    </FormDialog>
  );
}
