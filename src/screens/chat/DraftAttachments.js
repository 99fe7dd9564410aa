import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import ProductImage from '../../components/product/ProductImage';
import useServices from '../../hooks/useServices';
import { radii, sizes } from '../../styles/layout';
import DraftAttachmentRow from './DraftAttachmentRow';

export default function DraftAttachments({
  draft: { product, image },
  onChange,
}) {
  const { t } = useTranslation();
  const { imagePicker } = useServices();

  return (
    <>
      {product && (
        <DraftAttachmentRow
          thumbnail={
            <ProductImage product={product} size={sizes.touchTarget} />
          }
          title={product.name}
          subtitle={formatProductDetails(product)}
          removeLabel={t('chat.composer.removeProduct')}
          onRemove={() => onChange({ product: null })}
        />
      )}
      {image && (
        <DraftAttachmentRow
          thumbnail={
            <Image
              source={{ uri: imagePicker.getImageUri(image) }}
              style={styles.thumbnail}
            />
          }
          title={t('chat.photo.title')}
          subtitle={t('chat.photo.privacy')}
          removeLabel={t('chat.composer.removePhoto')}
          onRemove={() => onChange({ image: null })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
  },
});
