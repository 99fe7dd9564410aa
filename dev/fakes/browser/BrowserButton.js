import { Pressable, StyleSheet, Text } from 'react-native';

/** A text button of the simulated system UI. */
export default function BrowserButton({ label, onPress }) {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 8 },
  label: { color: '#B05400', fontFamily: 'Lato-Bold', fontSize: 14 },
});
