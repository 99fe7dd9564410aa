import { useTranslation } from 'react-i18next';

/** `children` are rows, each with a cell per header and then `RowActions`. */
export default function AdminTable({ headers, children }) {
  const { t } = useTranslation();

  return (
    <div className="card admin-table">
      <table>
        <thead>
          <tr>
            {headers.map(header => (
              <th key={header}>{header}</th>
            ))}
            <th aria-label={t('common.actions')} />
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}
