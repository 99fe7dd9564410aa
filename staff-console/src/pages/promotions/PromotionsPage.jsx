import { getMoscowDate } from '@calendula/domain/moscowTime.js';
import { mdiSaleOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPromotionsInfiniteQuery } from '../../api/promotionsApi';
import EmptyState from '../../components/EmptyState';
import AdminPage from '../../components/layout/AdminPage';
import AdminTable from '../../components/layout/AdminTable';
import PagedList from '../../components/PagedList';
import useNow from '../../hooks/useNow';
import PromotionDialog from './PromotionDialog';
import PromotionRow from './PromotionRow';

const COLUMNS = ['banner', 'promotion', 'period'];

export default function PromotionsPage() {
  const { t } = useTranslation();
  const today = getMoscowDate(useNow());
  const [editor, setEditor] = useState(null);
  const query = useGetPromotionsInfiniteQuery();

  return (
    <AdminPage
      title={t('promotions.title')}
      createLabel={t('promotions.create')}
      onCreate={() => setEditor({ promotionId: null })}
    >
      <PagedList
        query={query}
        emptyState={
          <EmptyState
            icon={mdiSaleOutline}
            title={t('promotions.empty.title')}
            message={t('promotions.empty.message')}
          />
        }
      >
        {promotions => (
          <AdminTable
            headers={COLUMNS.map(column => t(`promotions.columns.${column}`))}
          >
            {promotions.map(promotion => (
              <PromotionRow
                key={promotion.id}
                promotion={promotion}
                today={today}
                onEdit={() => setEditor({ promotionId: promotion.id })}
              />
            ))}
          </AdminTable>
        )}
      </PagedList>
      {editor && (
        <PromotionDialog
          promotionId={editor.promotionId}
          today={today}
          onClose={() => setEditor(null)}
        />
      )}
    </AdminPage>
  );
}
