import { useField } from 'formik';
import useFormErrors from '../../hooks/useFormErrors';
import LabeledControl from './LabeledControl';

/** `errorText` replaces the message of any failed rule. */
export default function FormField({ name, errorText, ...controlProps }) {
  const [{ value, onChange }] = useField(name);
  const error = useFormErrors().getFieldError(name);

  return (
    <LabeledControl
      name={name}
      value={value}
      error={error && (errorText ?? error)}
      onChange={onChange}
      {...controlProps}
    />
  );
}
