/** `variant` is one of `primary`, `secondary`, `text`, `danger` and `danger-text`. */
export function Button({
  variant = 'secondary',
  icon: Icon,
  className = '',
  children,
  ...buttonProps
}) {
  return (
    <button type="button" className={`button button-${variant} ${className}`} {...buttonProps}>
      {Icon && <Icon aria-hidden />}
      {children}
    </button>
  );
}
