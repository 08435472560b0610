import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useErrorMessage } from '../core/api/use-error-message';
import { colors, radii, sizes, spacing, tones, type Tone } from '../theme/tokens';
import { AppText } from './app-text';
import { FadeInView } from './fade-in-view';
import { Column, Row } from './layout';

const ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  readonly tone?: Tone;
  readonly title?: string;
  readonly message: string;
  /** Buttons that resolve the notice. */
  readonly children?: ReactNode;
}

export function Notice({ tone = 'info', title, message, children }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const Icon = ICONS[tone];
  const isAlert = tone === 'warning' || tone === 'danger';

  useEffect(() => {
    if (isAlert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAlert, message]);

  return (
    <FadeInView
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Row align="flex-start">
        <Icon size={sizes.icon} color={colors[foreground]} />
        <Column gap="none" fill>
          {title && (
            <AppText variant="heading" color={foreground}>
              {title}
            </AppText>
          )}
          <AppText variant={title ? 'secondary' : 'secondaryStrong'} color={foreground}>
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </FadeInView>
  );
}

/** States why a write failed. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { readonly error: Error | null }): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error && <Notice tone="danger" message={getErrorMessage(error)} />;
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.field },
});
