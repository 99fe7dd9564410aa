import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

const PRESET_KEYS = [
  'outOfStock',
  'noPrescription',
  'customerRequest',
  'unreachable',
];

export default function ReasonPresets() {
  const { t } = useTranslation();
  const [, , { setValue }] = useField('reason');
  const reasons = PRESET_KEYS.map(key =>
    t(`orders.cancellation.presets.${key}`),
  );

  return (
    <div className="row">
      {reasons.map(reason => (
        <button
          key={reason}
          type="button"
          className="chip"
          onClick={() => setValue(reason)}
        >
          {reason}
        </button>
      ))}
    </div>
  );
}
