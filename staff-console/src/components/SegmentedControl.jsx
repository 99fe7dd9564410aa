import { useId } from 'react';

export default function SegmentedControl({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}) {
  const name = useId();

  return (
    <div className="segmented-control" role="radiogroup" aria-label={label}>
      {options.map(option => (
        <label key={option}>
          <input
            type="radio"
            name={name}
            checked={option === value}
            onChange={() => onChange(option)}
          />
          {getOptionLabel(option)}
        </label>
      ))}
    </div>
  );
}
