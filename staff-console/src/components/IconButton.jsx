import Button from './Button';

export default function IconButton({ label, ...buttonProps }) {
  return (
    <Button variant="plain" aria-label={label} title={label} {...buttonProps} />
  );
}
