import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { useTranslation } from 'react-i18next';
import Badge from './Badge';
import ProductImage from './ProductImage';

export default function ProductSummary({ product }) {
  const { t } = useTranslation();
  const details = [
    formatProductDetails(product),
    t('products.sku', { sku: product.sku }),
  ];

  return (
    <span className="product-summary">
      {product.images && <ProductImage product={product} />}
      <span className="product-summary__text">
        <strong>{product.name}</strong>
        <span className="secondary">{details.filter(Boolean).join(' · ')}</span>
        {product.rx && <Badge tone="info">{t('products.rx')}</Badge>}
      </span>
    </span>
  );
}
