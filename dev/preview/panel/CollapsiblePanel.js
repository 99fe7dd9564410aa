import { useEffect, useState } from 'react';
import Panel from './Panel.js';
import { POLLING_OPTIONS, useGetCodesQuery } from './panelApi.js';

const CODE_DISPLAY_DURATION_MS = 20_000;

/** Returns the latest code for a while after its arrival, unless it was mailed before the page loaded. */
function useNewCode() {
  const { data } = useGetCodesQuery(undefined, POLLING_OPTIONS);
  const [hiddenCode, setHiddenCode] = useState();
  const latestCode = data && (data.items[0]?.code ?? null);

  if (data && hiddenCode === undefined) {
    setHiddenCode(latestCode);
  }

  useEffect(() => {
    const timer = setTimeout(
      setHiddenCode,
      CODE_DISPLAY_DURATION_MS,
      latestCode,
    );

    return () => clearTimeout(timer);
  }, [latestCode]);

  return latestCode === hiddenCode ? null : latestCode;
}

export default function CollapsiblePanel({ app }) {
  const [isOpen, setIsOpen] = useState(false);
  const newCode = useNewCode();

  return (
    <div className="panel-overlay">
      <button
        type="button"
        className="panel-toggle"
        aria-label="Preview tools"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        {newCode ? <strong>Code {newCode}</strong> : '•••'}
      </button>
      {isOpen && <Panel app={app} />}
    </div>
  );
}
