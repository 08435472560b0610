import { useQueryClient } from '@tanstack/react-query';
import { unwrapResponse } from '../../../core/api/api-client';
import { ApiError, type ErrorCode } from '../../../core/api/api-error';
import type { Schemas } from '../../../core/api/types';
import { useServices } from '../../../core/services';
import { useFormPhotos } from '../../photos/data/use-form-photos';
import { usePhotoUpload } from '../../photos/data/use-photo-upload';
import type { ShopFormOutput } from '../domain/shop-form';
import { SHOP_PROFILE_QUERY_KEY } from './shop-queries';
import type { ShopForm } from './use-shop-form';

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
  const { api } = useServices();
  const queryClient = useQueryClient();
  const sendWithPhotos = usePhotoUpload(useFormPhotos(form), 'repairer');

  return async ({ photos, coordinates, ...fields }) => {
    try {
      const shop = await sendWithPhotos(photos, (photoKeys) => {
        const body = { ...fields, photoKeys, coordinates: coordinates ?? undefined };
        return unwrapResponse(api.PUT('/shop', { body }));
      });
      // A refresh that started before the write would restore the previous shop.
      await queryClient.cancelQueries({ queryKey: SHOP_PROFILE_QUERY_KEY });
      queryClient.setQueryData(SHOP_PROFILE_QUERY_KEY, shop);
    } catch (error) {
      throw attachFieldError(error);
    }
  };
}
