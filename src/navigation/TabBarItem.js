import { StyleSheet, View } from 'react-native';
import AppPressable from '../components/view/AppPressable';
import AppText from '../components/view/AppText';
import Icon from '../components/view/Icon';
import { colors } from '../styles/colors';
import { spacing } from '../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../styles/typography';

const INDICATOR_HEIGHT = 4;

/** `icon` must have an `-outline` variant, which an unselected tab shows. */
export default function TabBarItem({ label, icon, isSelected, onPress }) {
  const color = isSelected ? 'accentText' : 'textSecondary';

  return (
    <AppPressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      style={styles.item}
      onPress={onPress}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
      <AppText
        adjustsFontSizeToFit
        variant="caption"
        weight={isSelected ? 'bold' : 'regular'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  // Equal widths, except for a label that needs more.
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '17%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: 10,
    paddingBottom: 6,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    width: 48,
    height: INDICATOR_HEIGHT,
    borderBottomLeftRadius: INDICATOR_HEIGHT,
    borderBottomRightRadius: INDICATOR_HEIGHT,
    backgroundColor: colors.accent,
  },
});
