import Icon from './Icon';

export default function Badge({ tone, icon, children }) {
  return (
    <span className={`badge tone-${tone}`}>
      {icon && <Icon path={icon} />}
      {children}
    </span>
  );
}
