import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/icon-tile';
import { LinkCard } from '../../../components/link-card';
import type { Schemas } from '../../../core/api/types';

interface ClaimComparisonLinkProps {
  readonly quote: Schemas['Quote'];
  /** Replaces the total of `quote` once a price is agreed. */
  readonly repairCents?: number;
}

export function ClaimComparisonLink({
  quote,
  repairCents = quote.totalCents,
}: ClaimComparisonLinkProps): ReactElement {
  const { t } = useTranslation('insurance');
  const navigation = useNavigation();
  const isGlassOnly = !quote.lines.some(({ kind }) => kind === 'bodywork' || kind === 'paint');
  return (
    <LinkCard
      leading={<IconTile icon={Scale} />}
      title={t('title')}
      description={t('link')}
      onPress={() => navigation.navigate('ClaimComparison', { repairCents, isGlassOnly })}
    />
  );
}
