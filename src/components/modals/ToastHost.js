import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { sizes } from '../../styles/layout';
import ToastMessage from './ToastMessage';

// A hidden toast stays mounted off screen, where a screen reader would still reach it.
const TOAST_CONFIG = {
  message: ({ isVisible, props, hide }) =>
    isVisible && <ToastMessage {...props} onDismiss={hide} />,
};

/** Toasts appear under the header, clear of its buttons, the sticky footer and the keyboard. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.header}
    />
  );
}
