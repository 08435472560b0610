import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import type { Schemas } from '../core/api/types';
import { opacities } from '../theme/tokens';
import { Row } from './layout';
import { Photo } from './photo';
import { PhotoViewer } from './photo-viewer';

interface PhotoStripProps {
  readonly photos: readonly Schemas['Photo'][];
  readonly height?: number;
  /** Squares the corners and narrows the gaps, for photos that reach a card's edges. */
  readonly flush?: boolean;
}

/** Up to three photos that share a row. A press opens one in the viewer. */
export function PhotoStrip({ photos, height = 112, flush }: PhotoStripProps): ReactElement | null {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <Row style={flush && styles.flushRow}>
        {photos.map((photo, index) => (
          <Pressable
            key={photo.key}
            role="button"
            aria-label={t('photoViewer.enlarge', { position: index + 1 })}
            onPress={() => setOpenIndex(index)}
            style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
          >
            <Photo
              source={photo}
              size={photos.length === 1 ? 'full' : 'thumbnail'}
              style={[{ height }, flush && styles.flushPhoto]}
            />
          </Pressable>
        ))}
      </Row>
      {openIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flushRow: { gap: 2 },
  flushPhoto: { borderRadius: 0 },
  tile: { flex: 1 },
  pressed: { opacity: opacities.pressed },
});
