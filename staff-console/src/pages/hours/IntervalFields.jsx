import { MAX_INTERVALS_PER_DAY } from '@calendula/domain/schemas/pharmacies.js';
import { mdiClose, mdiPlus } from '@mdi/js';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FormField from '../../components/form/FormField';
import ListError from '../../components/form/ListError';
import IconButton from '../../components/IconButton';

export default function IntervalFields() {
  const { t } = useTranslation();
  const [{ value: mode }] = useField('mode');
  const [{ value: intervals }, , { setValue }] = useField('intervals');

  if (mode === 'closed') {
    return null;
  }

  return (
    <>
      {intervals.map((interval, index) => (
        <div key={index} className="field-row">
          <FormField
            name={`intervals.${index}.open`}
            type="time"
            label={t('hours.opens')}
          />
          <FormField
            name={`intervals.${index}.close`}
            type="time"
            label={t('hours.closes')}
          />
          {intervals.length > 1 && (
            <IconButton
              icon={mdiClose}
              label={t('hours.removeInterval')}
              onClick={() =>
                setValue(intervals.filter(other => other !== interval))
              }
            />
          )}
        </div>
      ))}
      <ListError name="intervals" />
      <p className="caption">{t('hours.intervalHint')}</p>
      {intervals.length < MAX_INTERVALS_PER_DAY && (
        <Button
          icon={mdiPlus}
          onClick={() => setValue([...intervals, { open: '', close: '' }])}
        >
          {t('hours.addInterval')}
        </Button>
      )}
    </>
  );
}
