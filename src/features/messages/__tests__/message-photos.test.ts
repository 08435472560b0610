import { screen } from '@testing-library/react-native';
import { createSignedInEnvironment, signOut } from '../../../../dev/testing/account-flow';
import { AWAITING_CASE } from '../../../../dev/testing/case-fixtures';
import { openCaseDetail, openOnlyCase } from '../../../../dev/testing/case-flow';
import { fillField, pressButton } from '../../../../dev/testing/user-actions';

const BUSY = { status: 429, code: 'rate_limited' } as const;

async function attachPhotos(photoCount: number) {
  const app = await openCaseDetail(AWAITING_CASE, await createSignedInEnvironment());
  await pressButton('Write a message');
  await pressButton('Add photos');
  app.platform.imagePicker.queuePhotos(photoCount);
  await pressButton('Gallery');
  return app;
}

function listDraftPhotos() {
  return screen.queryAllByRole('button', { name: /^Remove photo/ });
}

test('photos are sent without text, and join the thread', async () => {
  await attachPhotos(2);

  await pressButton('Send');

  expect(await screen.findByLabelText(/^You: 2 photos/)).toBeOnTheScreen();
  expect(listDraftPhotos()).toHaveLength(0);
});

test('a fourth photo is refused with the limit', async () => {
  await attachPhotos(4);

  expect(await screen.findByText(/up to 3 photos/)).toBeOnTheScreen();
  expect(listDraftPhotos()).toHaveLength(3);
});

test('the copy of a sent photo is deleted', async () => {
  const { platform } = await attachPhotos(1);
  expect(platform.photoFiles.files.size).toBe(1);

  await pressButton('Send');

  await screen.findByLabelText(/^You: Photo/);
  expect(platform.photoFiles.files.size).toBe(0);
});

test('a failed send keeps the text and the photos', async () => {
  const { api } = await attachPhotos(2);
  api.faults.add({ operation: 'POST /messages', result: BUSY, count: 1 });
  await fillField('Write a message', 'Is this rust?');

  await pressButton('Send');

  await screen.findByText('Not sent');
  expect(screen.getByDisplayValue('Is this rust?')).toBeOnTheScreen();
  expect(listDraftPhotos()).toHaveLength(2);
});

test('a retry does not upload a photo again', async () => {
  const { api } = await attachPhotos(1);
  api.faults.add({ operation: 'POST /messages', result: BUSY, count: 1 });
  await pressButton('Send');

  await pressButton('Send again');

  await screen.findByLabelText(/^You: Photo/);
  expect(api.listCalls('POST /media')).toHaveLength(1);
});

test('a photo that the server deleted since the first attempt is uploaded again', async () => {
  const { api } = await attachPhotos(1);
  api.faults.add({ operation: 'POST /messages', result: BUSY, count: 1 });
  await pressButton('Send');
  await screen.findByText('Not sent');
  const result = { status: 422, code: 'media_not_found' } as const;
  api.faults.add({ operation: 'POST /messages', result, count: 1 });

  await pressButton('Send again');

  await screen.findByLabelText(/^You: Photo/);
  expect(api.listCalls('POST /media')).toHaveLength(2);
});

test('an unreadable photo blocks the send with its cause', async () => {
  const { api } = await attachPhotos(1);
  const result = { status: 415, code: 'media_unsupported' } as const;
  api.faults.add({ operation: 'POST /media', result, count: 1 });

  await pressButton('Send');

  expect(await screen.findByText(/not a photo we can read/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
});

test('unsent photos survive a restart', async () => {
  const app = await attachPhotos(2);

  await app.restart();
  await openOnlyCase();
  await pressButton('Write a message');

  expect(listDraftPhotos()).toHaveLength(2);
});

test('sign-out deletes unsent photos', async () => {
  const { platform } = await attachPhotos(1);
  await pressButton('Back');
  await pressButton('Back');

  await signOut();

  expect(platform.photoFiles.files.size).toBe(0);
});
