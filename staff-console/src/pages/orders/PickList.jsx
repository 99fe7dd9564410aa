import { formatKopecks } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import ProductSummary from '../../components/ProductSummary';

const PICKING_STATUSES = ['placed', 'assembling'];

export default function PickList({ order }) {
  const { t } = useTranslation();
  const isPicking = PICKING_STATUSES.includes(order.status);

  return (
    <section className="card">
      <h3>
        {t('orders.pickList')}{' '}
        <span className="secondary">
          {t('products.count', { count: order.lines.length })}
        </span>
      </h3>
      <ul>
        {order.lines.map(line => (
          <li key={line.productId} className="pick-line">
            <label>
              {isPicking && <input type="checkbox" />}
              <ProductSummary product={line} />
            </label>
            <div className="numeric">
              <p className="pick-line__qty">
                {t('orders.qty', { qty: line.qty })}
              </p>
              <p className="secondary">
                {t('orders.unitPrice', {
                  price: formatKopecks(line.priceKopecks),
                })}
              </p>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
