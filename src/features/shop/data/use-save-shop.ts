import { useQueryClient } from '@tanstack/react-query';
import pMap from 'p-map';
import { useState } from 'react';
import { unwrapResponse } from '../../../core/api/api-client';
import { ApiError, hasErrorCode, type ErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { uploadPhoto } from '../../../core/api/upload-photo';
import { useServices } from '../../../core/services';
import {
  getPhotoId,
  isLocalPhoto,
  REJECTION_CODES,
  type DraftPhoto,
} from '../../estimate/domain/draft';
import type { ShopFormOutput } from '../domain/shop-form';
import { SHOP_PROFILE_QUERY_KEY } from './shop-queries';
import type { ShopForm } from './use-shop-form';

const UPLOAD_CONCURRENCY = 2;

/** The problems that the repairer resolves in one field of the form. */
const FIELD_ERRORS: Partial<Record<ErrorCode, Schemas['FieldError']>> = {
  postcode_invalid: { field: 'postcode', code: 'invalid' },
  postcode_overseas: { field: 'postcode', code: 'out_of_range' },
  postcode_unknown: { field: 'postcode', code: 'not_found' },
  location_outside_coverage: { field: 'coordinates', code: 'out_of_range' },
  media_too_large: { field: 'photos', code: 'invalid' },
  media_unsupported: { field: 'photos', code: 'invalid' },
  photo_missing: { field: 'photos', code: 'invalid' },
};

function attachFieldError(error: unknown): unknown {
  if (!(error instanceof ApiError)) {
    return error;
  }
  const fieldError = FIELD_ERRORS[error.code];
  return fieldError
    ? new ApiError(error.code, { status: error.status, fields: [fieldError] })
    : error;
}

/** Returns a function that uploads the form's new photos, then registers or updates the shop. */
export function useSaveShop(form: ShopForm): (output: ShopFormOutput) => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  const [keysByFileName] = useState(() => new Map<string, string>());

  async function getPhotoKey(photo: DraftPhoto): Promise<string> {
    if (!isLocalPhoto(photo)) {
      return photo.key;
    }
    const { fileName } = photo;
    try {
      const key =
        keysByFileName.get(fileName) ?? (await uploadPhoto(services, fileName, 'repairer')).key;
      keysByFileName.set(fileName, key);
      return key;
    } catch (error) {
      const rejection = REJECTION_CODES.find((code) => hasErrorCode(error, code));
      if (rejection) {
        const photos = form.getValues('photos');
        form.setValue(
          'photos',
          photos.map((other) => (getPhotoId(other) === fileName ? { fileName, rejection } : other)),
        );
      }
      throw error;
    }
  }

  return async ({ photos, coordinates, ...fields }) => {
    try {
      const photoKeys = await pMap(photos, getPhotoKey, { concurrency: UPLOAD_CONCURRENCY });
      const body = { ...fields, photoKeys, coordinates: coordinates ?? undefined };
      const shop = await unwrapResponse(services.api.PUT('/shop', { body }));
      // A refresh that started before the write would restore the previous shop.
      await queryClient.cancelQueries({ queryKey: SHOP_PROFILE_QUERY_KEY });
      queryClient.setQueryData(SHOP_PROFILE_QUERY_KEY, shop);
    } catch (error) {
      // The server deletes a photo that stays unattached, so the next attempt uploads it again.
      if (hasErrorCode(error, 'media_not_found')) {
        keysByFileName.clear();
      }
      throw attachFieldError(error);
    }
  };
}
