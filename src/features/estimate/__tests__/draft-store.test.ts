import { FakePlatform } from '../../../../dev/testing/fake-platform';
import { listLocalPhotos } from '../domain/draft';
import { DraftStore } from '../store/draft-store';

let platform;
let store;
let itemId;

beforeEach(async () => {
  platform = new FakePlatform();
  store = await DraftStore.load(platform);
  store.selectReason('impact');
  store.addItem({ area: 'left_door' });
  itemId = store.getDraft().items[0].id;
});

async function addPhoto() {
  await store.addPhoto(itemId, platform.photoFiles.createTemporaryFile());
  return listLocalPhotos(store.getDraft()).at(-1)?.fileName;
}

function listStoredFiles() {
  return [...platform.photoFiles.files.keys()];
}

test('a draft survives a restart with its note, photos and keys', async () => {
  store.setNote(itemId, 'Car park');
  store.recordUpload({ fileName: await addPhoto(), key: 'key-1' });

  const restartedStore = await DraftStore.load(platform);

  expect(restartedStore.getDraft()).toEqual(store.getDraft());
});

test('unreadable storage fails the load and is not overwritten', async () => {
  await platform.storage.setItem('draft', '{"state":');

  await expect(DraftStore.load(platform)).rejects.toThrow('cannot load storage key "draft"');
  expect(await platform.storage.getItem('draft')).toBe('{"state":');
});

test('an edit raises the version', () => {
  const { version } = store.getDraft();

  store.setNote(itemId, 'Car park');

  expect(store.getDraft().version).toBe(version + 1);
});

test('an edit of the details clears the submission attempt', () => {
  store.recordSubmissionAttempt(store.getDraft().id);

  store.updateDetails({ completionDeadline: '2027-01-15' });

  expect(store.getDraft().isSubmissionAttempted).toBe(false);
});

test('the submission of another request does not flag the draft', () => {
  store.recordSubmissionAttempt('another-request');

  expect(store.getDraft().isSubmissionAttempted).toBe(false);
});

test('a change of reason keeps the id and the items', () => {
  const { id, items } = store.getDraft();

  store.selectReason('glass');

  expect(store.getDraft()).toMatchObject({ id, items, reason: 'glass' });
});

test('removing a photo deletes only its file', async () => {
  const removedFileName = await addPhoto();
  const keptFileName = await addPhoto();

  store.removePhoto(removedFileName);

  expect(listStoredFiles()).toEqual([keptFileName]);
});

test('removing an item deletes its files', async () => {
  await addPhoto();

  store.removeItem(itemId);

  expect(listStoredFiles()).toEqual([]);
});

test('discarding the draft deletes its files', async () => {
  await addPhoto();

  store.discardDraft();

  expect(listStoredFiles()).toEqual([]);
});

test('a new photo replaces a rejected one and its file', async () => {
  store.recordUpload({ fileName: await addPhoto(), rejection: 'not_a_vehicle' });

  const fileName = await addPhoto();

  expect(listLocalPhotos(store.getDraft())).toEqual([{ fileName }]);
  expect(listStoredFiles()).toEqual([fileName]);
});

test('an item removed while its photo is copied leaves no file', async () => {
  const addition = addPhoto();

  store.removeItem(itemId);
  await addition;

  expect(listStoredFiles()).toEqual([]);
});

test('a failed copy adds no photo', async () => {
  await expect(store.addPhoto(itemId, 'file:///tmp/purged.jpg')).rejects.toThrow();

  expect(listLocalPhotos(store.getDraft())).toEqual([]);
});
