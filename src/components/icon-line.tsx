import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { colors, sizes, type ColorName } from '../theme/tokens';
import { AppText } from './app-text';
import { Column, Row } from './layout';

interface IconLineProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly description?: string;
  readonly color?: ColorName;
}

/** One fact of a card, after a plain icon. */
export function IconLine({
  icon: Icon,
  title,
  description,
  color = 'primary',
}: IconLineProps): ReactElement {
  return (
    <Row accessible gap="md" align="flex-start">
      <Icon size={sizes.icon} color={colors[color]} />
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{title}</AppText>
        {description && <AppText variant="secondary">{description}</AppText>}
      </Column>
    </Row>
  );
}
