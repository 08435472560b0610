import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCompact } from '../../components/use-is-compact';
import { colors, fonts, radii, spacing } from '../../theme/tokens';

const LABEL_LINE_HEIGHT = 16;
const BAR_HEIGHT_WITHOUT_LABEL = 46;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  // iOS keeps a tab's label at its size, and enlarges it on a long press.
  const labelHeight = LABEL_LINE_HEIGHT * (Platform.OS === 'android' ? fontScale : 1);
  return {
    headerShown: false,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: [styles.label, isCompact && styles.compactLabel],
    tabBarBadgeStyle: styles.badge,
    tabBarStyle: [styles.bar, { height: BAR_HEIGHT_WITHOUT_LABEL + labelHeight + insets.bottom }],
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
    lineHeight: LABEL_LINE_HEIGHT,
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
