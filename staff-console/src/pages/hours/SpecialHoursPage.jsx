import { mdiCalendarClockOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useGetPharmaciesQuery,
  useGetSpecialHoursQuery,
} from '../../api/pharmaciesApi';
import EmptyState from '../../components/EmptyState';
import AdminPage from '../../components/layout/AdminPage';
import AdminTable from '../../components/layout/AdminTable';
import QueryFallback from '../../components/QueryFallback';
import SpecialHoursDialog from './SpecialHoursDialog';
import SpecialHoursRow from './SpecialHoursRow';

export default function SpecialHoursPage() {
  const { t } = useTranslation();
  const [editor, setEditor] = useState(null);
  const hoursQuery = useGetSpecialHoursQuery();
  const pharmaciesQuery = useGetPharmaciesQuery();

  const unloadedQuery = [hoursQuery, pharmaciesQuery].find(
    query => !query.currentData,
  );
  const entries = unloadedQuery ? null : hoursQuery.currentData;

  return (
    <AdminPage
      title={t('hours.title')}
      createLabel={t('hours.create')}
      onCreate={() => setEditor({ entry: null })}
    >
      {unloadedQuery && <QueryFallback query={unloadedQuery} />}
      {entries?.length === 0 && (
        <EmptyState
          icon={mdiCalendarClockOutline}
          title={t('hours.empty.title')}
          message={t('hours.empty.message')}
        />
      )}
      {entries?.length > 0 && (
        <AdminTable
          headers={[
            t('hours.date'),
            t('pharmacies.pharmacy'),
            t('hours.schedule'),
          ]}
        >
          {entries.map(entry => (
            <SpecialHoursRow
              key={entry.id}
              entry={entry}
              pharmacy={pharmaciesQuery.currentData.find(
                ({ id }) => id === entry.pharmacyId,
              )}
              onEdit={() => setEditor({ entry })}
            />
          ))}
        </AdminTable>
      )}
      {editor && (
        <SpecialHoursDialog
          entry={editor.entry}
          onClose={() => setEditor(null)}
        />
      )}
    </AdminPage>
  );
}
