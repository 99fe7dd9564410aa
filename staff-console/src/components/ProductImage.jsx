import { getListImagePath } from '@calendula/domain/client/getListImagePath.js';
import { mdiPill } from '@mdi/js';
import Icon from './Icon';

export default function ProductImage({ product }) {
  const [imagePath] = product.images;

  return (
    <span className="product-image tone-neutral">
      {imagePath ? (
        <img src={getListImagePath(imagePath)} alt="" loading="lazy" />
      ) : (
        <Icon path={mdiPill} />
      )}
    </span>
  );
}
