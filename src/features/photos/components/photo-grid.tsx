import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Row } from '../../../components/layout';
import { Photo } from '../../../components/photo';
import { colors, opacities, radii, sizes, spacing } from '../../../theme/tokens';
import type { PhotoOrigin } from '../data/use-photo-picker';
import { getPhotoId, type DraftPhoto } from '../domain/draft-photo';

const ORIGIN_ICONS = { camera: Camera, gallery: Images } as const;
const ORIGINS = ['camera', 'gallery'] as const;

interface PhotoTileProps {
  readonly photo: DraftPhoto;
  readonly position: number;
  readonly onRemove: () => void;
}

function PhotoTile({ photo, position, onRemove }: PhotoTileProps): ReactElement {
  const { t } = useTranslation('estimate');
  return (
    <View style={styles.tile}>
      <Photo source={photo} label={t('damages.photo', { position })} style={styles.photo} />
      {photo.rejection && (
        <View style={styles.rejection}>
          <AppText variant="caption" color="textOnDark" align="center" style={styles.rejectionText}>
            {t('damages.rejected')}
          </AppText>
        </View>
      )}
      <Pressable
        role="button"
        aria-label={t('damages.removePhoto', { position })}
        onPress={onRemove}
        style={({ pressed }) => [styles.removeTarget, pressed && styles.pressedRemove]}
      >
        <View style={styles.removeMark}>
          <X size={sizes.iconSmall} color={colors.textOnDark} strokeWidth={2.5} />
        </View>
      </Pressable>
    </View>
  );
}

interface PhotoGridProps {
  readonly photos: readonly DraftPhoto[];
  readonly isPicking: boolean;
  readonly onAdd: (origin: PhotoOrigin) => void;
  readonly onRemove: (photoId: string) => void;
}

export function PhotoGrid({ photos, isPicking, onAdd, onRemove }: PhotoGridProps): ReactElement {
  const { t } = useTranslation('estimate');
  // With at most one photo, the two buttons fit beside it as tiles.
  const areButtonsTiles = photos.length <= 1;

  const buttons = ORIGINS.map((origin) => {
    const Icon = ORIGIN_ICONS[origin];
    return (
      <Pressable
        key={origin}
        role="button"
        disabled={isPicking}
        onPress={() => onAdd(origin)}
        style={({ pressed }) => [
          styles.addButton,
          areButtonsTiles ? styles.addTile : styles.addRow,
          pressed && styles.pressedAdd,
        ]}
      >
        <Icon size={sizes.icon} color={colors.primary} />
        <AppText variant="secondaryStrong" color="primary" align="center">
          {t(`damages.origins.${origin}`)}
        </AppText>
      </Pressable>
    );
  });

  return (
    <>
      <Row wrap align="stretch">
        {photos.map((photo, index) => (
          <PhotoTile
            key={getPhotoId(photo)}
            photo={photo}
            position={index + 1}
            onRemove={() => onRemove(getPhotoId(photo))}
          />
        ))}
        {areButtonsTiles && buttons}
      </Row>
      {!areButtonsTiles && <Row align="stretch">{buttons}</Row>}
    </>
  );
}

const styles = StyleSheet.create({
  // The minimum width allows three tiles a row.
  tile: { flex: 1, minWidth: '28%', minHeight: 100 },
  photo: { flex: 1 },
  rejection: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderColor: colors.danger,
    borderWidth: 2,
    borderRadius: radii.field,
  },
  rejectionText: { paddingVertical: 2, backgroundColor: colors.danger },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  pressedRemove: { opacity: opacities.pressed },
  removeMark: { padding: 5, backgroundColor: colors.surfaceDark, borderRadius: radii.pill },
  addButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.primary,
    borderStyle: 'dashed',
    borderWidth: 1,
    borderRadius: radii.field,
  },
  addTile: { minHeight: 100, gap: spacing.xs },
  addRow: { minHeight: sizes.touchTarget, flexDirection: 'row', gap: spacing.sm },
  pressedAdd: { backgroundColor: colors.primaryTint },
});
