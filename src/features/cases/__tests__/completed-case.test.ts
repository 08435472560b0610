import { screen, waitFor, within } from '@testing-library/react-native';
import { createPhoto } from '../../../../dev/fake-api/resources/media';
import { createSignedInEnvironment, signOut } from '../../../../dev/testing/account-flow';
import { changeCase, COMPLETED_CASE, PENDING_CHANGE } from '../../../../dev/testing/case-fixtures';
import { openCaseDetail } from '../../../../dev/testing/case-flow';
import { pressButton } from '../../../../dev/testing/user-actions';

const SHARE = 'Share the summary (PDF)';

async function shareSummary() {
  const app = await openCaseDetail(COMPLETED_CASE, await createSignedInEnvironment());
  await pressButton(SHARE);
  await waitFor(() => expect(app.platform.fileSharing.files).toHaveLength(1));
  return app;
}

test('the price history adds up to the final price', async () => {
  const submission = {
    priceChanges: [{ ...PENDING_CHANGE, status: 'approved' }],
    maximumFinalTotalCents: 60000,
    finalTotalCents: 58000,
  };
  await openCaseDetail(changeCase(COMPLETED_CASE, { submission }));

  expect(await screen.findByLabelText('Price history')).toHaveTextContent(
    /Estimate€480Agreed price€480Extra work · 11 Jan\+€120Approved.*Reduction−€20Final price€580/,
  );
});

test('the after photos are set beside the damage', async () => {
  const afterPhotos = ['first', 'second'].map(createPhoto);
  await openCaseDetail(changeCase(COMPLETED_CASE, { submission: { afterPhotos } }));

  expect(within(await screen.findByLabelText('Before')).getAllByRole('button')).toHaveLength(1);
  expect(within(screen.getByLabelText('After')).getAllByRole('button')).toHaveLength(2);
});

test('the server’s PDF is shared under the case’s reference', async () => {
  const [file] = (await shareSummary()).platform.fileSharing.files;

  expect(file.fileName).toBe('Galbe-G-4F7K2M.pdf');
  expect(await file.content.text()).toBe('%PDF-1.4');
});

test('a restart removes the shared file', async () => {
  const app = await shareSummary();

  await app.restart();

  expect(app.platform.fileSharing.files).toEqual([]);
});

test('sign-out removes the shared file', async () => {
  const { platform } = await shareSummary();
  await pressButton('Back');

  await signOut();

  expect(platform.fileSharing.files).toEqual([]);
});

test('a failed download shows its cause', async () => {
  const { api } = await openCaseDetail(COMPLETED_CASE);
  const result = { status: 503, code: 'server_busy' } as const;
  api.faults.add({ operation: 'GET /cases/{requestId}/summary', result, count: 1 });

  await pressButton(SHARE);

  expect(await screen.findByText(/^We are very busy/)).toBeOnTheScreen();
});

test('a failure of the share sheet says so', async () => {
  const { platform } = await openCaseDetail(COMPLETED_CASE);
  jest.spyOn(platform.fileSharing, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton(SHARE);

  expect(await screen.findByText(/^The summary could not be shared/)).toBeOnTheScreen();
});
