import type { ComponentProps, ReactElement } from 'react';
import { QueryState } from './query-state';
import { Screen } from './screen';

interface PlaceholderScreenProps extends Pick<
  ComponentProps<typeof QueryState>,
  'query' | 'skeleton'
> {
  readonly header: ReactElement;
}

/** The loading, error or offline state of a screen that cannot render without the data of `query`. */
export function PlaceholderScreen({ header, ...stateProps }: PlaceholderScreenProps): ReactElement {
  return (
    <Screen header={header}>
      <QueryState {...stateProps}>{() => null}</QueryState>
    </Screen>
  );
}
