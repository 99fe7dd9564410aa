import { useField } from 'formik';
import FormField from './FormField';

/** Keeps only digits, so that a code can be pasted with the text around it. */
export default function CodeField({ name, length, ...fieldProps }) {
  const [, , { setValue }] = useField(name);

  function handleChange({ target }) {
    setValue(target.value.replace(/\D/g, '').slice(0, length));
  }

  return (
    <FormField
      name={name}
      className="code-input"
      inputMode="numeric"
      onChange={handleChange}
      {...fieldProps}
    />
  );
}
