import { useTranslation } from 'react-i18next';

export default function Skeleton() {
  const { t } = useTranslation();

  return (
    <div
      className="skeleton"
      role="progressbar"
      aria-label={t('common.loading')}
    >
      <div />
      <div />
      <div />
    </div>
  );
}
