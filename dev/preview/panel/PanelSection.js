export default function PanelSection({ title, error, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
      {error && (
        <p className="panel-error" role="alert">
          {error.data?.error?.message ??
            'The development server is not responding.'}
        </p>
      )}
    </section>
  );
}
