import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout';
import { ValueRow } from '../../../components/value-row';
import { useFormatter } from '../../../core/format/use-formatter';
import { TotalRow } from './total-row';

interface NewTotalProps {
  readonly currentCents: number;
  readonly extraCents: number;
}

/** The price before and after a change, which both parties see alike. */
export function NewTotal({ currentCents, extraCents }: NewTotalProps): ReactElement {
  const { t } = useTranslation('cases');
  const { formatPrice } = useFormatter();
  return (
    <Column gap="sm">
      <ValueRow label={t('priceHistory.current')} value={formatPrice(currentCents)} />
      <TotalRow label={t('priceChange.newTotal')} cents={currentCents + extraCents} />
    </Column>
  );
}
