import { StyleSheet, TextInput, View } from 'react-native';

export default function BrowserCodeScannerView({
  isActive,
  isTorchOn,
  onCodeScanned,
  style,
}) {
  return (
    <View style={[styles.container, isTorchOn && styles.torch, style]}>
      {isActive && (
        <TextInput
          autoFocus
          accessibilityLabel="Scanned code"
          placeholder="Type a code, press Enter"
          placeholderTextColor="#D0D0D0"
          blurOnSubmit={false}
          onSubmitEditing={event => onCodeScanned(event.nativeEvent.text)}
          style={styles.input}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#33373B',
  },
  torch: { backgroundColor: '#565C62' },
  input: {
    width: 210,
    height: 44,
    borderRadius: 8,
    color: '#FFFFFF',
    fontFamily: 'Lato-Regular',
    fontSize: 16,
    textAlign: 'center',
  },
});
