import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/layout';
import AppText from '../view/AppText';

/** The text under a field: `error` if there is one, otherwise `hint`. */
export default function FieldMessage({ error, hint, align }) {
  if (!error && !hint) {
    return null;
  }

  return (
    <AppText
      role={error ? 'alert' : undefined}
      aria-live="polite"
      color={error ? 'error' : 'textSecondary'}
      align={align}
      style={styles.message}
    >
      {error || hint}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.xs },
});
