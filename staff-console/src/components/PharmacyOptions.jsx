import { useTranslation } from 'react-i18next';
import usePharmacies from '../hooks/usePharmacies';

/** The options of a pharmacy `select`. The empty value means every pharmacy. */
export default function PharmacyOptions() {
  const { t } = useTranslation();
  const pharmacies = usePharmacies();

  return (
    <>
      <option value="">{t('pharmacies.all')}</option>
      {pharmacies.map(({ id, code, address }) => (
        <option key={id} value={id}>
          {t('pharmacies.label', { code, address })}
        </option>
      ))}
    </>
  );
}
