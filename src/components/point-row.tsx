import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { AppText } from './app-text';
import { IconTile } from './icon-tile';
import { Column, Row } from './layout';

interface PointRowProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly description: string;
}

/** One point of an illustrated list. */
export function PointRow({ icon, title, description }: PointRowProps): ReactElement {
  return (
    <Row accessible gap="md">
      <IconTile icon={icon} />
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{description}</AppText>
      </Column>
    </Row>
  );
}
