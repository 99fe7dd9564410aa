import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import { spacing } from '../../styles/layout';

export default function StepLayout({ title, message, children }) {
  return (
    <View style={styles.step}>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText
        variant="bodyLarge"
        color="textSecondary"
        align="center"
        style={styles.message}
      >
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md },
  message: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
