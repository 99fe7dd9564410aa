import { formatKopecks } from '@calendula/domain/money.js';
import { formatManufacturer } from '@calendula/domain/productLabels.js';
import { MAX_QUERY_LENGTH } from '@calendula/domain/schemas/products.js';
import { mdiCheck, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchProductsInfiniteQuery } from '../../api/productsApi';
import Badge from '../Badge';
import EmptyState from '../EmptyState';
import PagedList from '../PagedList';
import ProductSummary from '../ProductSummary';
import SearchField from '../SearchField';
import Dialog from './Dialog';

export default function ProductSearchDialog({
  selectedIds = [],
  footer,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useSearchProductsInfiniteQuery(searchText);
  const correctedQuery = query.currentData?.pages[0].correctedQuery;

  return (
    <Dialog title={t('products.title')} size="medium" onClose={onClose}>
      <div className="dialog__toolbar">
        <SearchField
          label={t('products.search')}
          maxLength={MAX_QUERY_LENGTH}
          onSearch={setSearchText}
        />
      </div>
      <div className="dialog__body product-results">
        {correctedQuery && (
          <p className="secondary">
            {t('products.corrected', { correctedQuery })}
          </p>
        )}
        <PagedList
          query={query}
          emptyState={
            <EmptyState
              icon={mdiMagnify}
              title={t('common.noResults')}
              message={t('products.noResults')}
            />
          }
        >
          {products =>
            products.map(product => (
              <button
                key={product.id}
                type="button"
                className="product-result"
                aria-pressed={selectedIds.includes(product.id)}
                onClick={() => onSelect(product)}
              >
                <ProductSummary product={product} />
                <span className="product-result__offer">
                  <strong>{formatKopecks(product.priceKopecks)}</strong>
                  <span className="caption">
                    {formatManufacturer(product.manufacturer)}
                  </span>
                  {!product.inStockAnywhere && (
                    <Badge tone="neutral">{t('products.outOfStock')}</Badge>
                  )}
                </span>
                {selectedIds.includes(product.id) && (
                  <Badge tone="success" icon={mdiCheck}>
                    {t('products.selected')}
                  </Badge>
                )}
              </button>
            ))
          }
        </PagedList>
      </div>
      {footer && <footer className="dialog__footer">{footer}</footer>}
    </Dialog>
  );
}
