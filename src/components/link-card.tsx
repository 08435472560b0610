import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { colors, sizes } from '../theme/tokens';
import { AppText } from './app-text';
import { Card } from './card';
import { Column, Row } from './layout';

interface LinkCardProps {
  readonly leading: ReactElement;
  readonly title: string;
  readonly description: string;
  readonly highlighted?: boolean;
  readonly onPress: () => void;
}

/** A card that opens another screen. */
export function LinkCard({
  leading,
  title,
  description,
  highlighted,
  onPress,
}: LinkCardProps): ReactElement {
  return (
    <Card onPress={onPress} highlighted={highlighted}>
      <Row gap="md">
        {leading}
        <Column gap="none" fill>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="secondary">{description}</AppText>
        </Column>
        <ChevronRight size={sizes.icon} color={colors.textSecondary} />
      </Row>
    </Card>
  );
}
