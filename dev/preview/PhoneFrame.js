export default function PhoneFrame() {
  return (
    <main className="frame-layout">
      <iframe
        className="phone-frame"
        title="Calendula"
        src={window.location.href}
      />
      <aside id="panel" />
    </main>
  );
}
