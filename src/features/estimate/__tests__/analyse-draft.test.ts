import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { advanceTime, settleWithTimers } from '../../../../dev/testing/timers';
import { createApiClient } from '../../../core/api/api-client';
import { analyseDraft } from '../data/analyse-draft';
import { listLocalPhotos } from '../domain/draft';
import { DraftStore } from '../store/draft-store';

const UPLOAD = 'POST /media';
const SAVE = 'POST /requests';
const ANALYSE = 'POST /requests/{requestId}/analyse';
const SERVER_BUSY = { status: 503, code: 'server_busy' };

let api;
let platform;
let draftStore;

beforeEach(async () => {
  ({ api, platform } = createTestEnvironment());
  draftStore = await DraftStore.load(platform);
  draftStore.selectReason('glass');
  draftStore.addItem({ area: 'rear_window' });
  await addPhoto();
});

function addPhoto(content) {
  const [item] = draftStore.getDraft().items;
  return draftStore.addPhoto(item.id, platform.photoFiles.createTemporaryFile(content));
}

function startAnalysis() {
  return analyseDraft({ api: createApiClient(platform.apiUrl, () => ({})), platform, draftStore });
}

function runAnalysis() {
  return settleWithTimers(startAnalysis());
}

function listPhotos() {
  return listLocalPhotos(draftStore.getDraft());
}

test('the request carries the zone, the trimmed note and the uploaded keys', async () => {
  const { id } = draftStore.getDraft().items[0];
  draftStore.setNote(id, ' Hail ');

  await runAnalysis();

  expect(api.listCalls(SAVE)[0].body.items).toEqual([
    {
      id,
      zone: 'glass',
      glassPanel: 'rear_window',
      note: 'Hail',
      photoKeys: [listPhotos()[0].key],
    },
  ]);
});

test('a photo uploads after the files of the picker are purged', async () => {
  platform.photoFiles.temporaryFiles.clear();

  await runAnalysis();

  const [{ body }] = api.listCalls(UPLOAD);
  expect(await body.get('file').text()).toBe('photo');
});

test('photos upload two at a time', async () => {
  await addPhoto();
  await addPhoto();
  const resumeUploads = api.pauseOperation(UPLOAD);

  const analysis = startAnalysis();
  await advanceTime(1000);
  expect(api.listCalls(UPLOAD)).toHaveLength(2);

  resumeUploads();
  await analysis;
  expect(api.listCalls(UPLOAD)).toHaveLength(3);
});

test('an upload succeeds on its third retry', async () => {
  api.faults.add({ operation: UPLOAD, result: SERVER_BUSY, count: 3 });

  expect(await runAnalysis()).toMatchObject({ status: 'analysed' });
});

test('an upload fails after three retries', async () => {
  api.faults.add({ operation: UPLOAD, result: SERVER_BUSY });

  await expect(runAnalysis()).rejects.toMatchObject(SERVER_BUSY);
  expect(api.listCalls(UPLOAD)).toHaveLength(4);
});

test('an upload is retried after a network failure', async () => {
  platform.network.setOnline(false);
  setTimeout(() => platform.network.setOnline(true), 100);

  expect(await runAnalysis()).toMatchObject({ status: 'analysed' });
});

test('a second analysis uploads only the photo that failed', async () => {
  await addPhoto();
  api.faults.add({ operation: UPLOAD, result: 'timeout', count: 1 });
  await expect(runAnalysis()).rejects.toMatchObject({ code: 'timeout' });

  await runAnalysis();

  expect(api.listCalls(UPLOAD)).toHaveLength(3);
  expect(api.listCalls(SAVE)[0].body.items[0].photoKeys).toHaveLength(2);
});

test.each([
  [413, 'media_too_large'],
  [415, 'media_unsupported'],
  [422, 'not_a_vehicle'],
])('status %i marks the photo as %s, without a retry', async (status, code) => {
  api.faults.add({ operation: UPLOAD, result: { status, code } });

  expect(await runAnalysis()).toEqual({ status: 'needs_photos' });
  expect(listPhotos()[0].rejection).toBe(code);
  expect(api.listCalls(UPLOAD)).toHaveLength(1);
});

test('a 413 page from a proxy marks the photo as too large', async () => {
  api.setHandler(UPLOAD, () => new Response('<h1>Too Large</h1>', { status: 413 }));

  await runAnalysis();

  expect(listPhotos()[0].rejection).toBe('media_too_large');
});

test('a file over 10 MB is rejected without an upload', async () => {
  await addPhoto(new Uint8Array(10 * 1024 * 1024 + 1));

  await runAnalysis();

  expect(listPhotos()[1].rejection).toBe('media_too_large');
  expect(api.listCalls(UPLOAD)).toHaveLength(1);
});

test('after a rejection, the next analysis sends the other photos of the item', async () => {
  await addPhoto();
  api.faults.add({ operation: UPLOAD, result: { status: 422, code: 'not_a_vehicle' }, count: 1 });
  await runAnalysis();

  const { request } = await runAnalysis();

  expect(request.items[0].photos).toHaveLength(1);
});

test('media_not_found uploads the photos again for the same request', async () => {
  api.faults.add({ operation: SAVE, result: { status: 422, code: 'media_not_found' }, count: 1 });

  await runAnalysis();

  const [first, second] = api.listCalls(SAVE).map((call) => call.body);
  expect(second.id).toBe(first.id);
  expect(second.items[0].photoKeys).not.toEqual(first.items[0].photoKeys);
});

test('a second media_not_found fails the analysis', async () => {
  api.faults.add({ operation: SAVE, result: { status: 422, code: 'media_not_found' } });

  await expect(runAnalysis()).rejects.toMatchObject({ code: 'media_not_found' });
  expect(api.listCalls(SAVE)).toHaveLength(2);
});

test.each([
  [409, 'invalid_transition'],
  [409, 'version_conflict'],
  [404, 'not_found'],
])('a request refused with %i %s is sent again under a new id', async (status, code) => {
  const closedId = draftStore.getDraft().id;
  api.faults.add({ operation: SAVE, result: { status, code }, count: 1 });

  const { request } = await runAnalysis();

  expect(request.id).not.toBe(closedId);
  expect(request.id).toBe(draftStore.getDraft().id);
});

test('a failed assessment still returns the stored request', async () => {
  api.faults.add({ operation: ANALYSE, result: SERVER_BUSY });

  expect(await runAnalysis()).toMatchObject({
    status: 'failed',
    request: { id: draftStore.getDraft().id },
    error: SERVER_BUSY,
  });
});

test('a photo whose file is gone is marked, so that the driver can replace it', async () => {
  platform.photoFiles.files.clear();

  await runAnalysis();

  expect(listPhotos()[0].rejection).toBe('photo_missing');
});
