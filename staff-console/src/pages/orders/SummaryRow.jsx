export default function SummaryRow({ label, children }) {
  return (
    <div className="summary-row">
      <dt>{label}</dt>
      <dd className="numeric">{children}</dd>
    </div>
  );
}
