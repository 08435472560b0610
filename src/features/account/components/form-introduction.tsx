import type { ReactElement } from 'react';
import { AppText } from '../../../components/app-text';
import { Column, Row } from '../../../components/layout';

interface FormIntroductionProps {
  /** An `IconTile`. */
  readonly leading: ReactElement;
  readonly title: string;
  readonly message: string;
}

export function FormIntroduction({ leading, title, message }: FormIntroductionProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      {leading}
      <Column gap="none" fill>
        <AppText variant="title">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
      </Column>
    </Row>
  );
}
