import AppText from '../view/AppText';

/** Says why the button under it is disabled. */
export default function FooterReason({ reason }) {
  return (
    <AppText
      aria-live="polite"
      variant="caption"
      weight="bold"
      color="error"
      align="center"
    >
      {reason}
    </AppText>
  );
}
