import { mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton';
import ProductSummary from '../../components/ProductSummary';
import AttachmentImage from './AttachmentImage';

export default function DraftAttachments({ draft, onChange }) {
  const { t } = useTranslation();
  const { product, attachment } = draft;

  return (
    <>
      {product && (
        <div className="draft-attachment">
          <ProductSummary product={product} />
          <IconButton
            icon={mdiClose}
            label={t('common.removeItem', { name: product.name })}
            onClick={() => onChange({ product: null })}
          />
        </div>
      )}
      {attachment && (
        <div className="draft-attachment">
          <AttachmentImage attachment={attachment} />
          <strong className="grow">{t('chat.image')}</strong>
          <IconButton
            icon={mdiClose}
            label={t('common.removeItem', { name: t('chat.image') })}
            onClick={() => onChange({ attachment: null })}
          />
        </div>
      )}
    </>
  );
}
