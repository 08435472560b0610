import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { FieldError } from '../../../components/field-error';
import { Column } from '../../../components/layout';
import { useServices } from '../../../core/services';
import { removePhotoFiles } from '../data/photo-files';
import { usePhotoPicker } from '../data/use-photo-picker';
import { getPhotoId } from '../domain/draft-photo';
import { MAX_ATTACHMENT_COUNT, type PhotoList } from '../domain/photo-list';
import { PhotoGrid } from './photo-grid';
import { PickerProblemNotice } from './picker-problem-notice';

interface PhotoFieldProps {
  readonly list: PhotoList;
  readonly limit?: number;
  readonly hint?: string;
  /** Shown unless a photo was rejected, whose cause comes first. */
  readonly error?: string;
}

/** Adds photos from the camera or the gallery to `list`, as copies in the app's storage. */
export function PhotoField({
  list,
  limit = MAX_ATTACHMENT_COUNT,
  hint,
  error,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const { platform } = useServices();
  const { photos } = list;
  const rejection = photos.find((photo) => photo.rejection)?.rejection;
  const errorMessage = rejection ? t(`errors:codes.${rejection}`) : error;
  const picker = usePhotoPicker(limit - photos.length, addPhoto);

  async function addPhoto(sourceUri: string): Promise<void> {
    const fileName = `${platform.createUuid()}.jpg`;
    await platform.photoFiles.save(sourceUri, fileName);
    list.update((currentPhotos) => [...currentPhotos, { fileName }]);
  }

  function removePhoto(photoId: string): void {
    picker.clearProblem();
    list.update((currentPhotos) => currentPhotos.filter((photo) => getPhotoId(photo) !== photoId));
    removePhotoFiles(
      platform.photoFiles,
      photos.filter((photo) => getPhotoId(photo) === photoId),
    );
  }

  return (
    <Column gap="sm">
      <PhotoGrid
        photos={photos}
        isPicking={picker.isPicking}
        onAdd={(origin) => void picker.pickPhotos(origin)}
        onRemove={removePhoto}
      />
      {hint && <AppText variant="secondary">{hint}</AppText>}
      <PickerProblemNotice problem={picker.problem} limitMessage={t('photoLimit', { limit })} />
      {errorMessage && <FieldError message={errorMessage} />}
    </Column>
  );
}
