import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Row } from '../../../components/layout';
import { Logo } from '../../../components/logo';
import { sizes } from '../../../theme/tokens';

interface WelcomeCardProps {
  readonly title: string;
  readonly message: string;
  /** Buttons with an `onDark` variant. */
  readonly children?: ReactNode;
}

/** Leads the screens that invite a guest to use an account. */
export function WelcomeCard({ title, message, children }: WelcomeCardProps): ReactElement {
  return (
    <Card dark>
      <Row gap="md">
        <Logo size={sizes.touchTarget} />
        <AppText variant="title" color="textOnDark">
          {title}
        </AppText>
      </Row>
      <AppText color="textOnDarkSecondary">{message}</AppText>
      {children}
    </Card>
  );
}
