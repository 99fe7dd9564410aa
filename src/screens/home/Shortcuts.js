import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppPressable from '../../components/view/AppPressable';
import AppText from '../../components/view/AppText';
import Card from '../../components/view/Card';
import CountBadge from '../../components/view/CountBadge';
import IconTile from '../../components/view/IconTile';
import { selectUnreadCount } from '../../redux/slices/chatSelectors';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

export default function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadCount);

  const shortcuts = [
    {
      route: 'Orders',
      icon: 'receipt-text-outline',
      label: t('home.shortcuts.orders'),
    },
    {
      route: 'Calendar',
      icon: 'calendar-check-outline',
      label: t('home.shortcuts.calendar'),
    },
    {
      route: 'Chat',
      icon: 'chat-processing-outline',
      label: t('home.shortcuts.chat'),
      count: unreadCount,
    },
    {
      route: 'Promotions',
      icon: 'sale-outline',
      label: t('home.shortcuts.promotions'),
    },
  ];

  return (
    <Card style={styles.card}>
      {shortcuts.map(({ route, icon, label, count }) => (
        <AppPressable
          key={route}
          aria-label={
            count > 0 ? `${label}, ${t('chat.unread', { count })}` : label
          }
          style={styles.shortcut}
          onPress={() => navigation.navigate(route)}
        >
          <View>
            <IconTile isRound icon={icon} style={styles.icon} />
            {count > 0 && <CountBadge count={count} />}
          </View>
          <AppText
            variant="caption"
            weight="bold"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </AppText>
        </AppPressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 62,
  },
  icon: { backgroundColor: colors.accentTintStrong },
});
