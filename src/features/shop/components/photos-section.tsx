import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Notice } from '../../../components/notice';
import { useServices } from '../../../core/services';
import { PhotoGrid } from '../../estimate/components/photo-grid';
import { usePhotoPicker } from '../../estimate/data/use-photo-picker';
import { getPhotoId } from '../../estimate/domain/draft';
import { removePhotoFiles } from '../data/photo-files';
import { useShopFormContext } from '../data/use-shop-form';
import { MAX_SHOP_PHOTOS } from '../domain/shop-form';
import { FieldError } from './field-error';

export function PhotosSection(): ReactElement {
  const { t } = useTranslation(['shop', 'estimate', 'errors']);
  const { platform } = useServices();
  const { control, getValues } = useShopFormContext();
  const { field, fieldState } = useController({ control, name: 'photos' });
  const photos = field.value;
  const rejection = photos.find((photo) => photo.rejection)?.rejection;
  const picker = usePhotoPicker(MAX_SHOP_PHOTOS - photos.length, addPhoto);

  async function addPhoto(sourceUri: string): Promise<void> {
    const fileName = `${platform.createUuid()}.jpg`;
    await platform.photoFiles.save(sourceUri, fileName);
    field.onChange([...getValues('photos'), { fileName }]);
  }

  function removePhoto(photoId: string): void {
    picker.clearProblem();
    field.onChange(photos.filter((photo) => getPhotoId(photo) !== photoId));
    removePhotoFiles(
      platform.photoFiles,
      photos.filter((photo) => getPhotoId(photo) === photoId),
    );
  }

  return (
    <Card>
      <PhotoGrid
        photos={photos}
        isPicking={picker.isPicking}
        onAdd={(origin) => void picker.pickPhotos(origin)}
        onRemove={removePhoto}
      />
      <AppText variant="secondary">
        {t('photos.count', { current: photos.length, limit: MAX_SHOP_PHOTOS })}
      </AppText>
      {picker.problem && (
        <Notice
          tone="warning"
          message={
            picker.problem === 'limit'
              ? t('photos.limit', { limit: MAX_SHOP_PHOTOS })
              : t(`estimate:damages.pickerProblems.${picker.problem}`)
          }
        />
      )}
      {rejection && <FieldError message={t(`errors:codes.${rejection}`)} />}
      {!rejection && fieldState.invalid && <FieldError message={t('photos.required')} />}
    </Card>
  );
}
