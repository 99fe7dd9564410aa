import { mdiTicketPercentOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCouponsInfiniteQuery } from '../../api/couponsApi';
import EmptyState from '../../components/EmptyState';
import AdminPage from '../../components/layout/AdminPage';
import AdminTable from '../../components/layout/AdminTable';
import PagedList from '../../components/PagedList';
import SearchField from '../../components/SearchField';
import useNow from '../../hooks/useNow';
import CouponDialog from './CouponDialog';
import CouponRow from './CouponRow';

const COLUMNS = ['coupon', 'discount', 'validUntil', 'redemptionCount'];
const MAX_SEARCH_LENGTH = 40;

export default function CouponsPage() {
  const { t } = useTranslation();
  const now = useNow();
  const [searchText, setSearchText] = useState('');
  const [editor, setEditor] = useState(null);
  const query = useGetCouponsInfiniteQuery(searchText);

  return (
    <AdminPage
      title={t('navigation.coupons')}
      toolbar={
        <SearchField
          label={t('coupons.search')}
          maxLength={MAX_SEARCH_LENGTH}
          onSearch={setSearchText}
        />
      }
      createLabel={t('coupons.create')}
      onCreate={() => setEditor({ coupon: null })}
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={mdiTicketPercentOutline}
            title={t(searchText ? 'common.noResults' : 'coupons.empty.title')}
            message={t('coupons.empty.message')}
          />
        }
      >
        {coupons => (
          <AdminTable
            headers={COLUMNS.map(column => t(`coupons.columns.${column}`))}
          >
            {coupons.map(coupon => (
              <CouponRow
                key={coupon.code}
                coupon={coupon}
                now={now}
                onEdit={() => setEditor({ coupon })}
              />
            ))}
          </AdminTable>
        )}
      </PagedList>
      {editor && (
        <CouponDialog coupon={editor.coupon} onClose={() => setEditor(null)} />
      )}
    </AdminPage>
  );
}
