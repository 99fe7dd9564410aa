import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import useBottomInset from '../../hooks/useBottomInset';
import { colors } from '../../styles/colors';
import OfflineBanner from './OfflineBanner';

/** The root of a screen. `header` and `footer` extend into the safe area insets and pad for them. */
export default function Screen({
  header,
  footer,
  background = 'background',
  offlineMessage,
  children,
}) {
  const bottomInset = useBottomInset();

  // An edge-to-edge Android window is not resized for the keyboard, so both systems need padding.
  // The keyboard covers the bottom inset, which the negative offset subtracts.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {header}
      <OfflineBanner message={offlineMessage} />
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
        {children}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
