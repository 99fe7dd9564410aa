import Toggle from '../../components/form/Toggle';
import ListRow from '../../components/view/ListRow';

export default function ToggleRow({ title, subtitle, ...toggleProps }) {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Toggle label={title} {...toggleProps} />}
    />
  );
}
