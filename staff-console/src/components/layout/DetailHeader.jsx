import { mdiArrowLeft } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import Icon from '../Icon';

export default function DetailHeader({ listPath, children }) {
  const { t } = useTranslation();

  return (
    <header className="pane__header">
      <Link
        to={listPath}
        className="button button--plain split-page__back"
        aria-label={t('common.back')}
      >
        <Icon path={mdiArrowLeft} />
      </Link>
      {children}
    </header>
  );
}
