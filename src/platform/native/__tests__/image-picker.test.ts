import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from '../image-picker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('the camera is asked for a re-encoded photo of at most 1600 px', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  await imagePicker.takePhoto();

  expect(launchCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({ mediaType: 'photo', maxWidth: 1600, maxHeight: 1600, quality: 0.8 }),
  );
});

test('the gallery receives the selection limit', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await imagePicker.choosePhotos(2);

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ selectionLimit: 2 }),
  );
});

test('picked assets give their URIs, without those that failed to load', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///tmp/a.jpg' }, {}, { uri: 'file:///tmp/b.jpg' }],
  });

  expect(await imagePicker.choosePhotos(3)).toEqual({
    status: 'picked',
    uris: ['file:///tmp/a.jpg', 'file:///tmp/b.jpg'],
  });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('the response %j gives the status %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);

  expect(await imagePicker.takePhoto()).toEqual({ status });
});
