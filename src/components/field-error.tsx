import type { ReactElement } from 'react';
import { AppText } from './app-text';

/** The error under a form control. */
export function FieldError({ message }: { readonly message: string }): ReactElement {
  return (
    <AppText variant="secondaryStrong" color="danger" role="alert" aria-live="polite">
      {message}
    </AppText>
  );
}
