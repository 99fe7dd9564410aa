import { mdiImageOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';

export default function BannerPreview({ imagePath }) {
  const { t } = useTranslation();

  return (
    <div className="banner-preview tone-neutral">
      {imagePath ? (
        <img
          src={imagePath}
          alt={t('promotions.columns.banner')}
          loading="lazy"
        />
      ) : (
        <Icon path={mdiImageOutline} />
      )}
    </div>
  );
}
