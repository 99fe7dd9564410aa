import { useField } from 'formik';
import { useId } from 'react';
import useFieldError from '../../hooks/useFieldError';

/** `as` is input, textarea or select. `errorText` replaces the message of any failed rule. */
export default function FormField({
  name,
  label,
  hint,
  errorText,
  as: Control = 'input',
  ...controlProps
}) {
  const id = useId();
  const [{ value, onChange }] = useField(name);
  const fieldError = useFieldError(name);
  const error = fieldError && (errorText ?? fieldError);

  return (
    <div className="field">
      <div className="field__box">
        <label htmlFor={id}>{label}</label>
        <Control
          id={id}
          name={name}
          value={value}
          onChange={onChange}
          autoComplete="off"
          aria-invalid={Boolean(error)}
          aria-describedby={`${id}-description`}
          {...controlProps}
        />
      </div>
      <p
        id={`${id}-description`}
        className={error ? 'field__error' : 'field__hint'}
      >
        {error ?? hint}
      </p>
    </div>
  );
}
