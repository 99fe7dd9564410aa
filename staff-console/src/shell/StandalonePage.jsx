import { useTranslation } from 'react-i18next';
import Logo from '../components/Logo';
import LanguageSwitch from './LanguageSwitch';
import useDocumentTitle from './useDocumentTitle';

export default function StandalonePage({ children }) {
  const { t } = useTranslation();
  useDocumentTitle(0);

  return (
    <main className="standalone-page">
      <div className="standalone-page__card">
        <header>
          <Logo />
          <h1>{t('common.appName')}</h1>
          <p>{t('common.consoleName')}</p>
        </header>
        <div className="standalone-page__body">{children}</div>
      </div>
      <LanguageSwitch />
    </main>
  );
}
