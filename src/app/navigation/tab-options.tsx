import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCompact } from '../../components/use-is-compact';
import { colors, fonts, radii, spacing } from '../../theme/tokens';

const TAB_BAR_HEIGHT = 62;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: [styles.label, isCompact && styles.compactLabel],
    tabBarBadgeStyle: styles.badge,
    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
  };
}

export function createTabOptions(
  title: string,
  Icon: LucideIcon,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
    tabBarIcon: ({ focused, color }) => (
      <View style={[styles.icon, focused && styles.focusedIcon]}>
        <Icon size={22} color={color} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, borderTopColor: colors.border, borderTopWidth: 1 },
  label: {
    fontFamily: fonts.bodyStrong,
    fontWeight: 'normal',
    fontSize: 12,
    lineHeight: 16,
    marginTop: 2,
  },
  compactLabel: { fontSize: 11 },
  badge: { backgroundColor: colors.danger, fontFamily: fonts.bodyStrong, fontSize: 12, end: -8 },
  icon: {
    width: 48,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  focusedIcon: { backgroundColor: colors.primaryTint },
});
