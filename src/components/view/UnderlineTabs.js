import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/layout';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/** `tabs` is a list of `{value, label, icon}`. */
export default function UnderlineTabs({ tabs, value, onChange }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        const color = isSelected ? 'text' : 'textSecondary';

        return (
          <AppPressable
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => onChange(tab.value)}
          >
            {tab.icon && (
              <Icon name={tab.icon} size={sizes.iconSmall} color={color} />
            )}
            <AppText
              variant={isSelected ? 'subtitle' : 'bodyLarge'}
              color={color}
              numberOfLines={1}
              style={styles.label}
            >
              {tab.label}
            </AppText>
            {isSelected && <View style={styles.indicator} />}
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
  indicator: {
    position: 'absolute',
    right: 0,
    bottom: -1,
    left: 0,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
});
