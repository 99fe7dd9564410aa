import { mdiPlus } from '@mdi/js';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ProductSearchDialog from '../../components/dialogs/ProductSearchDialog';
import ListError from '../../components/form/ListError';
import { toPromotionProductValues } from './promotionForm';
import PromotionProductRow from './PromotionProductRow';

export default function PromotionProducts() {
  const { t } = useTranslation();
  const [{ value: products }, , { setValue }] = useField('products');
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const productIds = products.map(product => product.productId);
  const closeSearch = () => setIsSearchOpen(false);

  function removeProduct(productId) {
    setValue(products.filter(product => product.productId !== productId));
  }

  function toggleProduct(product) {
    if (productIds.includes(product.id)) {
      removeProduct(product.id);
    } else {
      setValue([...products, toPromotionProductValues(product)]);
    }
  }

  return (
    <section className="stack">
      <div className="row">
        <h3 className="grow">{t('promotions.products.title')}</h3>
        <Button icon={mdiPlus} onClick={() => setIsSearchOpen(true)}>
          {t('promotions.products.add')}
        </Button>
      </div>
      <ListError name="products" />
      {products.length === 0 && (
        <p className="secondary">{t('promotions.products.empty')}</p>
      )}
      <ul className="stack">
        {products.map((product, index) => (
          <PromotionProductRow
            key={product.productId}
            product={product}
            index={index}
            onRemove={() => removeProduct(product.productId)}
          />
        ))}
      </ul>
      {isSearchOpen && (
        <ProductSearchDialog
          selectedIds={productIds}
          footer={
            <Button variant="primary" onClick={closeSearch}>
              {t('common.done')}
            </Button>
          }
          onSelect={toggleProduct}
          onClose={closeSearch}
        />
      )}
    </section>
  );
}
