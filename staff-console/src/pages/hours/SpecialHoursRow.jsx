import { formatFullDate } from '@calendula/domain/client/formatDate.js';
import { formatIntervals } from '@calendula/domain/client/formatOpeningHours.js';
import { toMoscowMoment } from '@calendula/domain/moscowTime.js';
import { useTranslation } from 'react-i18next';
import { useDeleteSpecialHoursMutation } from '../../api/pharmaciesApi';
import RowActions from '../../components/layout/RowActions';

export default function SpecialHoursRow({ entry, pharmacy, onEdit }) {
  const { t } = useTranslation();
  const [deleteSpecialHours, deletion] = useDeleteSpecialHoursMutation();
  const dateText = formatFullDate(entry.date);

  return (
    <tr>
      <td>
        <strong>{dateText}</strong>
        <p className="secondary">{toMoscowMoment(entry.date).format('dddd')}</p>
      </td>
      <td>
        {pharmacy
          ? t('pharmacies.label', {
              code: pharmacy.code,
              address: pharmacy.address,
            })
          : t('pharmacies.all')}
      </td>
      <td>{formatIntervals(entry.intervals)}</td>
      <RowActions
        name={dateText}
        deletionWarning={t('hours.deletionWarning')}
        deletion={deletion}
        onEdit={onEdit}
        onDelete={() => deleteSpecialHours(entry.id)}
      />
    </tr>
  );
}
