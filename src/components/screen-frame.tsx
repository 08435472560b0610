import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  RefreshControl,
  StyleSheet,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../core/query/use-is-online';
import { colors, spacing } from '../theme/tokens';
import { ConnectionBanner, type ScreenQuery } from './connection-banner';
import { StorageBanner } from './storage-banner';

export const SCREEN_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.xl,
  paddingVertical: spacing.lg,
};

export interface FrameProps {
  /** A `StackHeader` or a `TabHeader`. */
  readonly header: ReactElement;
  /** The primary action, pinned above the safe area and the keyboard. */
  readonly footer?: ReactNode;
  /** The screen's main query. It enables pull to refresh and dates the offline banner. */
  readonly query?: ScreenQuery;
}

function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return isAboveTabBar ? 0 : insets.bottom;
}

export function useRefreshControl(
  query?: ScreenQuery,
): ReactElement<RefreshControlProps> | undefined {
  const isOnline = useIsOnline();
  // The query's own isRefetching would also show the spinner during background refreshes.
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!query) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.primary}
      colors={[colors.primary]}
      onRefresh={() => {
        setIsRefreshing(true);
        void query.refetch().finally(() => setIsRefreshing(false));
      }}
    />
  );
}

/** The header, connection banner and footer around a screen's scrolling body. */
export function ScreenFrame({
  header,
  footer,
  query,
  onFooterHeightChange,
  children,
}: FrameProps & {
  readonly onFooterHeightChange?: (height: number) => void;
  readonly children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return (
    <View style={[styles.frame, !footer && { paddingBottom: bottomInset }]}>
      <View style={[styles.header, { paddingTop: insets.top }]}>{header}</View>
      {/* What is there from the start comes in with the screen's own transition. */}
      <LayoutAnimationConfig skipEntering>
        <ConnectionBanner query={query} />
        <StorageBanner />
        {children}
      </LayoutAnimationConfig>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
          <View
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
            onLayout={(event) => onFooterHeightChange?.(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  header: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});
