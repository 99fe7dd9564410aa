import { mdiClipboardTextOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useParams } from 'react-router';
import EmptyState from '../../components/EmptyState';
import SplitPage from '../../components/layout/SplitPage';
import SearchField from '../../components/SearchField';
import SegmentedControl from '../../components/SegmentedControl';
import { selectSettings } from '../../redux/settingsSlice';
import OrderDetail from './OrderDetail';
import OrderList from './OrderList';
import OrderQueue from './OrderQueue';
import QueuePharmacy from './QueuePharmacy';

const VIEWS = ['queue', 'finished'];
const MAX_SEARCH_LENGTH = 40;

export default function OrdersPage() {
  const { t } = useTranslation();
  const { orderId } = useParams();
  const { queuePharmacyId: pharmacyId } = useSelector(selectSettings);
  const [selectedView, setSelectedView] = useState('queue');
  const [searchText, setSearchText] = useState('');

  const view = searchText ? 'search' : selectedView;

  return (
    <SplitPage
      title={t('navigation.orders')}
      toolbar={
        <>
          <QueuePharmacy />
          <SearchField
            label={t('orders.search')}
            inputMode="tel"
            maxLength={MAX_SEARCH_LENGTH}
            onSearch={setSearchText}
          />
          {view !== 'search' && (
            <SegmentedControl
              label={t('orders.views.label')}
              options={VIEWS}
              getOptionLabel={option => t(`orders.views.${option}`)}
              value={view}
              onChange={setSelectedView}
            />
          )}
        </>
      }
      detail={orderId && <OrderDetail key={orderId} orderId={orderId} />}
      placeholder={
        <EmptyState
          icon={mdiClipboardTextOutline}
          title={t('orders.placeholder.title')}
          message={t('orders.placeholder.message')}
        />
      }
    >
      {view === 'queue' && <OrderQueue pharmacyId={pharmacyId} />}
      {view === 'finished' && (
        <OrderList
          filters={{ pharmacyId, active: false }}
          emptyTitle={t('orders.noFinished')}
        />
      )}
      {view === 'search' && (
        <OrderList
          filters={{ query: searchText }}
          emptyTitle={t('common.noResults')}
          emptyMessage={t('orders.noResults')}
        />
      )}
    </SplitPage>
  );
}
