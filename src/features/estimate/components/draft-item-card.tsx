import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/card';
import { IconButton } from '../../../components/icon-button';
import { Column, Row } from '../../../components/layout';
import { Notice } from '../../../components/notice';
import { TextField } from '../../../components/text-field';
import { spacing } from '../../../theme/tokens';
import { PhotoGrid } from '../../photos/components/photo-grid';
import { PickerProblemNotice } from '../../photos/components/picker-problem-notice';
import { usePhotoPicker } from '../../photos/data/use-photo-picker';
import {
  listUsablePhotos,
  MAX_NOTE_LENGTH,
  MAX_PHOTOS_PER_ITEM,
  type DraftItem,
} from '../domain/draft';
import { useDraftStore } from '../store/draft-context';
import { AreaSelect } from './area-select';
import { CaptureGuide } from './capture-guide';

interface DraftItemCardProps {
  readonly item: DraftItem;
  readonly position: number;
  /** Set once the driver has tried to continue, to point out a missing photo. */
  readonly isPhotoRequired: boolean;
  readonly onRemove: (item: DraftItem) => void;
}

export const DraftItemCard = memo(function DraftItemCard({
  item,
  position,
  isPhotoRequired,
  onRemove,
}: DraftItemCardProps): ReactElement {
  const { t } = useTranslation(['estimate', 'errors']);
  const draftStore = useDraftStore();
  const usablePhotoCount = listUsablePhotos(item).length;
  const picker = usePhotoPicker(MAX_PHOTOS_PER_ITEM - usablePhotoCount, (sourceUri) =>
    draftStore.addPhoto(item.id, sourceUri),
  );
  const rejections = new Set(item.photos.flatMap((photo) => photo.rejection ?? []));
  const isNoteFull = item.note.length >= MAX_NOTE_LENGTH;

  return (
    <Card label={t('damages.item', { position })}>
      <Row style={styles.header}>
        <Column fill>
          <AreaSelect
            variant="title"
            label={t('damages.area')}
            value={item.area}
            onChange={(area) => draftStore.setArea(item.id, area)}
          />
        </Column>
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t('damages.removeItem')}
          onPress={() => onRemove(item)}
        />
      </Row>
      <PhotoGrid
        photos={item.photos}
        isPicking={picker.isPicking}
        onAdd={(origin) => void picker.pickPhotos(origin)}
        onRemove={(photoId) => {
          picker.clearProblem();
          draftStore.removePhoto(photoId);
        }}
      />
      {[...rejections].map((rejection) => (
        <Notice key={rejection} tone="danger" message={t(`errors:codes.${rejection}`)} />
      ))}
      <PickerProblemNotice
        problem={picker.problem}
        limitMessage={t('damages.photoLimit', { limit: MAX_PHOTOS_PER_ITEM })}
      />
      {isPhotoRequired && item.photos.length === 0 && (
        <Notice tone="danger" message={t('damages.photoRequired')} />
      )}
      <CaptureGuide area={item.area} photoCount={usablePhotoCount} />
      <TextField
        inlineLabel
        multiline
        label={t('damages.note')}
        value={item.note}
        maxLength={MAX_NOTE_LENGTH}
        hint={isNoteFull ? t('damages.noteLimit', { limit: MAX_NOTE_LENGTH }) : undefined}
        onChangeText={(note) => draftStore.setNote(item.id, note)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
});
