import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { Card } from './card';
import { Column, Divider } from './layout';
import { Section } from './section';
import { colors, sizes, spacing } from '../theme/tokens';

interface MenuRowProps {
  readonly icon: LucideIcon;
  readonly label: string;
  /** The current setting, shown under the label. */
  readonly value?: string;
  readonly destructive?: boolean;
  readonly onPress: () => void;
}

export function MenuRow({
  icon: Icon,
  label,
  value,
  destructive = false,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon size={sizes.icon} color={destructive ? colors.danger : colors.primary} />
      <Column gap="none" fill>
        <AppText variant="bodyStrong" color={destructive ? 'danger' : 'text'}>
          {label}
        </AppText>
        {value && <AppText variant="secondary">{value}</AppText>}
      </Column>
      <ChevronRight size={sizes.icon} color={colors.textSecondary} />
    </Pressable>
  );
}

interface MenuProps {
  readonly title: string;
  /** `MenuRow` elements. */
  readonly children: ReactNode;
}

export function Menu({ title, children }: MenuProps): ReactElement {
  return (
    <Section title={title}>
      <Card flush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.primaryTint },
});
