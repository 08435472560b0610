import { screen, userEvent } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { createDraft, openDamages } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';

function listPhotos() {
  return screen.queryAllByRole('img', { name: /^Photo \d/ });
}

function listItems() {
  return screen.queryAllByLabelText(/^Damage \d/);
}

test('a panel of the diagram adds a damage in its area', async () => {
  await renderApp();
  await openDamages();

  await pressButton('Add rear left wing');

  expect(screen.getByLabelText('Damaged area, Wing')).toBeOnTheScreen();
});

test('the list adds a damage in an area that the diagram lacks', async () => {
  await renderApp();
  await openDamages();

  await userEvent.press(screen.getByLabelText('Or choose from a list'));
  await userEvent.press(await screen.findByText('Side window'));

  expect(await screen.findByLabelText('Damaged area, Side window')).toBeOnTheScreen();
});

test('a seventh damage is blocked with a limit message', async () => {
  await renderApp();
  await openDamages();

  for (let pressCount = 0; pressCount < 7; pressCount += 1) {
    await pressButton('Add roof');
  }

  expect(listItems()).toHaveLength(6);
  expect(screen.getByText('An estimate covers up to 6 damages.')).toBeOnTheScreen();
});

test('a selection of seven photos stops at three with a limit message', async () => {
  const { platform } = await renderApp();
  await createDraft();
  platform.imagePicker.queuePhotos(7);

  await pressButton('Gallery');

  expect(listPhotos()).toHaveLength(3);
  expect(screen.getByText(/^You can add up to 3 photos/)).toBeOnTheScreen();
});

test('the camera does not open for a fourth photo', async () => {
  const { platform } = await renderApp();
  await createDraft();
  platform.imagePicker.queuePhotos(2);
  await pressButton('Gallery');
  const takePhoto = jest.spyOn(platform.imagePicker, 'takePhoto');

  await pressButton('Take photo');

  expect(takePhoto).not.toHaveBeenCalled();
  expect(screen.getByText(/^You can add up to 3 photos/)).toBeOnTheScreen();
});

test.each([
  ['denied', /^Galbe cannot use the camera/],
  ['unavailable', /^The camera is not available/],
  ['failed', /^The photo could not be added/],
])('the camera status %s is explained, and the gallery remains', async (status, message) => {
  const { platform } = await renderApp();
  await createDraft();
  platform.imagePicker.queueResult({ status });

  await pressButton('Take photo');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
});

test('a photo can be removed', async () => {
  await renderApp();
  await createDraft();

  await pressButton('Remove photo 1');

  expect(listPhotos()).toHaveLength(0);
});

test('removing a damage that has a photo asks first', async () => {
  await renderApp();
  await createDraft();

  await pressButton('Remove this damage');
  await screen.findByRole('heading', { name: 'Remove this damage?' });
  await pressButton('Remove');

  expect(listItems()).toHaveLength(0);
});

test('Analyse without a damage asks for one', async () => {
  await renderApp();
  await openDamages();

  await pressButton('Analyse');

  expect(screen.getByText('Tap the damaged panel on the car first.')).toBeOnTheScreen();
});

test('Analyse with a missing photo asks for it, and uploads nothing', async () => {
  const { api } = await renderApp();
  await createDraft();
  await pressButton('Add roof');

  await pressButton('Analyse');

  expect(screen.getByText('1 damage still needs a photo.')).toBeOnTheScreen();
  expect(api.listCalls('POST /media')).toHaveLength(0);
});

test('a banner shows offline', async () => {
  const { setOnline } = await renderApp();
  await createDraft();

  await setOnline(false);

  expect(screen.getByText('You are offline.')).toBeOnTheScreen();
});

test('Analyse is disabled offline', async () => {
  const { setOnline } = await renderApp();
  await createDraft();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Analyse' })).toBeDisabled();
});

test('a note survives a restart offline', async () => {
  const { restart, setOnline } = await renderApp();
  await setOnline(false);
  await createDraft();
  await fillField('Add a note (optional)', 'Car park');

  await restart();
  await pressButton(/1 photo · Continue/);

  expect(screen.getByLabelText('Add a note (optional)')).toHaveDisplayValue('Car park');
});

test('a photo displays after the directory of the app has moved', async () => {
  const { platform, restart } = await renderApp();
  await createDraft();
  platform.photoFiles.directory = '/moved';

  await restart();
  await pressButton(/1 photo · Continue/);

  const [fileName] = platform.photoFiles.files.keys();
  expect(listPhotos()[0].findByType(Image).props.source.uri).toBe(`file:///moved/${fileName}`);
});

test('an edit that the phone cannot store shows a warning', async () => {
  const { platform } = await renderApp();
  await openDamages();
  jest.spyOn(platform.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await pressButton('Add bonnet');

  expect(await screen.findByText(/could not be saved on this phone/)).toBeOnTheScreen();
});

test('a denied camera leads to the phone’s settings', async () => {
  const { platform } = await renderApp();
  platform.imagePicker.queueResult({ status: 'denied' });
  await createDraft();

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});
