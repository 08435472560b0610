import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useServices } from '../../../core/services';
import type { DraftPhoto } from '../domain/draft-photo';
import type { PhotoList } from '../domain/photo-list';
import { removePhotoFiles } from './photo-files';

interface PhotoValues {
  photos: DraftPhoto[];
}

// react-hook-form cannot resolve a field's path on a generic type.
function narrowForm<Values extends PhotoValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): UseFormReturn<PhotoValues> {
  return form as unknown as UseFormReturn<PhotoValues>;
}

/** Returns the `photos` field of `form` as a list. */
export function useFormPhotos<Values extends PhotoValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): PhotoList {
  const { control, getFieldState, getValues, setValue } = narrowForm(form);
  return {
    photos: useWatch({ control, name: 'photos' }),
    update: (transform) =>
      setValue('photos', transform(getValues('photos')), {
        shouldDirty: true,
        shouldValidate: getFieldState('photos').invalid,
      }),
  };
}

/** Deletes the files of the `photos` field when `form` closes, whether it was sent or not. */
export function usePhotoCleanup<Values extends PhotoValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
): void {
  const { photoFiles } = useServices().platform;
  const { getValues } = narrowForm(form);
  useEffect(() => () => removePhotoFiles(photoFiles, getValues('photos')), [getValues, photoFiles]);
}
