import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import AppPressable from '../view/AppPressable';
import AppText from '../view/AppText';
import IconTile from '../view/IconTile';
import { getToneIcon } from '../view/getToneIcon';

export default function ToastMessage({ message, tone, action, onDismiss }) {
  function handleActionPress() {
    onDismiss();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <IconTile isRound icon={getToneIcon(tone)} tone={tone} size={32} />
      <AppText role="alert" color="textInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <AppPressable style={styles.action} onPress={handleActionPress}>
          <AppText weight="bold" color="accent">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    minHeight: 56,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
});
