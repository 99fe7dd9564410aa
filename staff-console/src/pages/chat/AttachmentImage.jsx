import { useTranslation } from 'react-i18next';
import { useGetAttachmentUrlQuery } from '../../api/chatApi';

/** `size` is preview or full. */
export default function AttachmentImage({ attachment, size = 'preview' }) {
  const { t } = useTranslation();
  const { currentData: url, isError } = useGetAttachmentUrlQuery(
    { attachment, size },
    { refetchOnMountOrArgChange: false },
  );

  return (
    <span className={`attachment attachment--${size} tone-neutral`}>
      {url ? (
        <img src={url} alt={t('chat.image')} />
      ) : (
        <span className="caption">
          {t(isError ? 'common.loadFailed' : 'common.loading')}
        </span>
      )}
    </span>
  );
}
