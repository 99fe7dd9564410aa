import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { colors } from '../../styles/colors';
import { radii, shadows, spacing } from '../../styles/layout';
import AppText from '../view/AppText';
import IconButton from '../view/IconButton';

const TRANSITION_DURATION_MS = 220;
// react-native-animatable replaces a duration of 0 with its default of one second.
const REDUCED_TRANSITION_DURATION_MS = 1;

// onModalHide fires before iOS has removed the modal, and a picker that is presented
// then is dismissed in its place. Android has no onDismiss event.
const HIDDEN_EVENT_NAME = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

/** useSheet supplies `isVisible`, `onClose` and `onHidden`. */
export default function BottomSheet({
  isVisible,
  title,
  footer,
  onClose,
  onShown,
  onHidden,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const durationMs = useReducedMotion()
    ? REDUCED_TRANSITION_DURATION_MS
    : TRANSITION_DURATION_MS;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      isVisible={isVisible}
      deviceHeight={frame.height}
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      style={styles.modal}
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      onModalShow={() => onShown?.()}
      {...{ [HIDDEN_EVENT_NAME]: () => onHidden?.() }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
          onAccessibilityEscape={onClose}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              variant="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.section}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.section}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    ...shadows.top,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flex: 1 },
  section: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
