import { useField } from 'formik';
import SegmentedControl from '../SegmentedControl';

export default function FormSegmentedControl({ name, ...controlProps }) {
  const [{ value }, , { setValue }] = useField(name);

  return (
    <SegmentedControl value={value} onChange={setValue} {...controlProps} />
  );
}
