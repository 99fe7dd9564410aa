import Icon from './Icon';

export default function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}) {
  return (
    <div className="empty-state">
      <span className={`empty-state__icon tone-${tone}`}>
        <Icon path={icon} />
      </span>
      <h2>{title}</h2>
      {message && <p className="secondary">{message}</p>}
      {children && <div className="row">{children}</div>}
    </div>
  );
}
