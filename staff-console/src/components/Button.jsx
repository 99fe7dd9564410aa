import Icon from './Icon';

/** `variant` is primary, secondary, plain or danger. Unlike `disabled`, `isBusy` keeps the keyboard focus. */
export default function Button({
  variant = 'secondary',
  icon,
  isBusy = false,
  onClick,
  children,
  ...buttonProps
}) {
  return (
    <button
      type="button"
      className={`button button--${variant}`}
      aria-disabled={isBusy}
      onClick={isBusy ? event => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {icon && <Icon path={icon} />}
      {children && <span>{children}</span>}
    </button>
  );
}
