import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useOutletContext } from 'react-router';
import Notice from '../../components/Notice';
import PharmacyOptions from '../../components/PharmacyOptions';
import usePharmacies from '../../hooks/usePharmacies';
import { changeSettings, selectSettings } from '../../redux/settingsSlice';

/** An admin's pharmacy filter, or the address of a pharmacist's own pharmacy. */
export default function QueuePharmacy() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { role, pharmacyId } = useOutletContext();
  const { queuePharmacyId } = useSelector(selectSettings);
  const ownPharmacy = usePharmacies().find(({ id }) => id === pharmacyId);

  if (role === 'admin') {
    return (
      <select
        className="queue-pharmacy"
        aria-label={t('pharmacies.pharmacy')}
        value={queuePharmacyId}
        onChange={({ target }) =>
          dispatch(changeSettings({ queuePharmacyId: target.value }))
        }
      >
        <PharmacyOptions />
      </select>
    );
  }

  return pharmacyId ? (
    <p className="queue-pharmacy secondary">{ownPharmacy?.address}</p>
  ) : (
    <Notice tone="pending">{t('orders.noPharmacy')}</Notice>
  );
}
