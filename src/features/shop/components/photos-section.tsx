import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/card';
import { PhotoField } from '../../photos/components/photo-field';
import { useFormPhotos } from '../../photos/data/use-form-photos';
import { useShopFormContext } from '../data/use-shop-form';
import { MAX_SHOP_PHOTOS } from '../domain/shop-form';

export function PhotosSection(): ReactElement {
  const { t } = useTranslation('shop');
  const form = useShopFormContext();
  const list = useFormPhotos(form);
  // A refresh keeps a registered field whole, and would merge an unregistered array by index.
  const { fieldState } = useController({ control: form.control, name: 'photos' });
  return (
    <Card>
      <PhotoField
        list={list}
        limit={MAX_SHOP_PHOTOS}
        hint={t('photos.count', { current: list.photos.length, limit: MAX_SHOP_PHOTOS })}
        error={fieldState.error && t('photos.required')}
      />
    </Card>
  );
}
