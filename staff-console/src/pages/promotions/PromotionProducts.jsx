import { mdiPlus } from '@mdi/js';
import { useFormikContext } from 'formik';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ProductSearchDialog from '../../components/dialogs/ProductSearchDialog';
import ListError from '../../components/form/ListError';
import useFormErrors from '../../hooks/useFormErrors';
import { toPromotionProductValues } from './promotionForm';
import PromotionProductRow from './PromotionProductRow';

function getPriceFieldName(index) {
  return `products.${index}.promoPriceKopecks`;
}

export default function PromotionProducts() {
  const { t } = useTranslation();
  const { values, handleChange, setFieldValue } = useFormikContext();
  const { getFieldError } = useFormErrors();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const { products } = values;
  const productIds = products.map(product => product.productId);
  const closeSearch = () => setIsSearchOpen(false);

  const removeProduct = useCallback(
    productId =>
      setFieldValue('products', rows =>
        rows.filter(row => row.productId !== productId),
      ),
    [setFieldValue],
  );

  function toggleProduct(product) {
    if (productIds.includes(product.id)) {
      removeProduct(product.id);
    } else {
      setFieldValue('products', [
        ...products,
        toPromotionProductValues(product),
      ]);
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
            fieldName={getPriceFieldName(index)}
            error={getFieldError(getPriceFieldName(index))}
            onChange={handleChange}
            onRemove={removeProduct}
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
