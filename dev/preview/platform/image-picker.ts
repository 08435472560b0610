import type { ImagePicker, PickerResult } from '../../../src/platform/platform';

function openFileDialog(allowsMultiple: boolean): Promise<PickerResult> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*,.heic';
  input.multiple = allowsMultiple;
  return new Promise((resolve) => {
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => {
      const uris = [...(input.files ?? [])].map((file) => URL.createObjectURL(file));
      resolve({ status: 'picked', uris });
    };
    input.click();
  });
}

/** Both origins open the file dialog. Like older Android pickers, it has no selection limit. */
export const imagePicker: ImagePicker = {
  takePhoto: () => openFileDialog(false),
  choosePhotos: () => openFileDialog(true),
};
