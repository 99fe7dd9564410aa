import { useFormikContext } from 'formik';
import { useLayoutEffect, useRef } from 'react';
import FormField from './FormField';

/** Keeps only digits, and selects a code that the server rejected, so that typing replaces it. */
export default function CodeField({ name, length, ...fieldProps }) {
  const inputRef = useRef(null);
  const { status, setFieldValue } = useFormikContext();

  useLayoutEffect(() => {
    if (status) {
      inputRef.current.focus();
      inputRef.current.select();
    }
  }, [status]);

  function handleChange({ target }) {
    setFieldValue(name, target.value.replace(/\D/g, '').slice(0, length));
  }

  return (
    <FormField
      ref={inputRef}
      name={name}
      className="code-input"
      inputMode="numeric"
      onChange={handleChange}
      {...fieldProps}
    />
  );
}
