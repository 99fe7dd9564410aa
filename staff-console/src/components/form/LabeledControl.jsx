import { useId } from 'react';

/** `as` is input, textarea or select. */
export default function LabeledControl({
  label,
  hint,
  error,
  as: Control = 'input',
  ...controlProps
}) {
  const id = useId();

  return (
    <div className="field">
      <div className="field__box">
        <label htmlFor={id}>{label}</label>
        <Control
          id={id}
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
