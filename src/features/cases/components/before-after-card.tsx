import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/badge';
import { Card } from '../../../components/card';
import { Column, Row } from '../../../components/layout';
import { PhotoStrip } from '../../../components/photo-strip';
import type { Schemas } from '../../../core/api/types';

const MAX_PHOTO_COUNT = 3;
const PHOTO_HEIGHT = 132;

interface BeforeAfterCardProps {
  readonly items: readonly Schemas['DamageItem'][];
  readonly afterPhotos: readonly Schemas['Photo'][];
}

/** Sets the repaired car beside the first photo of each damage. Renders nothing without `afterPhotos`. */
export function BeforeAfterCard({ items, afterPhotos }: BeforeAfterCardProps): ReactElement | null {
  const { t } = useTranslation('cases');
  if (afterPhotos.length === 0) {
    return null;
  }
  const beforePhotos = items.flatMap(({ photos }) => photos[0] ?? []).slice(0, MAX_PHOTO_COUNT);
  const isPair = beforePhotos.length === 1 && afterPhotos.length === 1;
  const groups = [
    { label: t('beforeAfter.before'), tone: 'neutral', photos: beforePhotos },
    { label: t('beforeAfter.after'), tone: 'success', photos: afterPhotos },
  ] as const;
  const Layout = isPair ? Row : Column;

  return (
    <Card label={t('beforeAfter.title')}>
      <Layout>
        {groups
          .filter(({ photos }) => photos.length > 0)
          .map(({ label, tone, photos }) => (
            <Column key={label} role="group" aria-label={label} gap="sm" fill={isPair}>
              <Badge tone={tone} label={label} />
              <PhotoStrip photos={photos} height={PHOTO_HEIGHT} />
            </Column>
          ))}
      </Layout>
    </Card>
  );
}
