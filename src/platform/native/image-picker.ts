import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { ImagePicker, PickerResult } from '../platform';

// Resizing needs both limits, and a quality below 1 re-encodes HEIC as JPEG.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
};

const STATUS_BY_ERROR_CODE = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
  others: 'failed',
} as const satisfies Record<ErrorCode, PickerResult['status']>;

function convertResponse(response: ImagePickerResponse): PickerResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode) {
    return { status: STATUS_BY_ERROR_CODE[response.errorCode] };
  }
  const uris = (response.assets ?? []).flatMap((asset) => asset.uri ?? []);
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'failed' };
}

export const imagePicker: ImagePicker = {
  async takePhoto() {
    return convertResponse(await launchCamera({ ...PHOTO_OPTIONS, cameraType: 'back' }));
  },
  async choosePhotos(selectionLimit) {
    return convertResponse(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit }));
  },
};
