import PanelSection from './PanelSection.js';
import { POLLING_OPTIONS, useGetCodesQuery } from './panelApi.js';

export default function MailedCodes() {
  const { data, error } = useGetCodesQuery(undefined, POLLING_OPTIONS);

  return (
    <PanelSection title="Mailed codes" error={error}>
      {data?.items.length === 0 && (
        <p>Sign in with any email address, and its code appears here.</p>
      )}
      {data?.items.map(({ id, email, code }) => (
        <div key={id} className="panel-row">
          <span>{email}</span>
          <strong className="panel-code">{code}</strong>
        </div>
      ))}
    </PanelSection>
  );
}
