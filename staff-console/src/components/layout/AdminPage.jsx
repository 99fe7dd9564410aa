import { mdiPlus } from '@mdi/js';
import Button from '../Button';

export default function AdminPage({
  title,
  toolbar,
  createLabel,
  onCreate,
  children,
}) {
  return (
    <div className="pane">
      <header className="pane__header pane__header--wrapping">
        <h1 className="grow">{title}</h1>
        {toolbar}
        <Button variant="primary" icon={mdiPlus} onClick={onCreate}>
          {createLabel}
        </Button>
      </header>
      <div className="pane__body">{children}</div>
    </div>
  );
}
