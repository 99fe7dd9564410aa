import { mdiAlertCircleOutline } from '@mdi/js';
import Icon from './Icon';

export default function Notice({
  tone,
  icon = mdiAlertCircleOutline,
  title,
  role,
  children,
}) {
  return (
    <div className={`notice tone-${tone}`} role={role}>
      <Icon path={icon} />
      <div>
        {title && <strong>{title}</strong>}
        {children && <p>{children}</p>}
      </div>
    </div>
  );
}
