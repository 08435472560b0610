import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { colors, radii, spacing } from '../theme/tokens';
import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';

interface SheetProps {
  readonly visible: boolean;
  readonly title: string;
  /** Called when the user dismisses the sheet. It must set `visible` to false. */
  readonly onClose: () => void;
  readonly children: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  readonly footer?: ReactNode;
}

export function Sheet({ visible, title, onClose, children, footer }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    if (visible) {
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [visible]);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      // The backdrop has no name. Screen readers dismiss the sheet with its Close button.
      backdropProps={{ accessible: false, importantForAccessibility: 'no' }}
      onClose={onClose}
      overlayColor={colors.surfaceDark}
      defaultOverlayOpacity={0.5}
      containerStyle={styles.sheet}
      indicatorStyle={styles.indicator}
    >
      <Row justify="space-between" style={styles.header}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * (footer ? 0.6 : 0.75) }}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <Column style={styles.footer}>{footer}</Column>}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  indicator: { width: 40, height: 4, marginTop: spacing.sm, backgroundColor: colors.border },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm },
  title: { paddingVertical: spacing.sm },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.xs },
  footer: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
});
