/** A list beside its open item. A narrow window shows `detail` if there is one, else the list. */
export default function SplitPage({
  title,
  toolbar,
  detail,
  placeholder,
  children,
}) {
  return (
    <div className="split-page" data-has-detail={Boolean(detail)}>
      <section className="pane split-page__list" aria-label={title}>
        <header className="split-page__toolbar">
          <h1>{title}</h1>
          {toolbar}
        </header>
        <div className="pane__body">{children}</div>
      </section>
      <article className="pane split-page__detail">
        {detail ?? placeholder}
      </article>
    </div>
  );
}
