import { screen } from '@testing-library/react-native';
import {
  createBookedShopCase,
  SUBMITTED_ITEM,
  updateShopCase,
} from '../../../../dev/fake-api/resources/shop-cases';
import { openJobs, openShopCase, renderShop } from '../../../../dev/testing/shop-flow';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/user-actions';

const PRICE = 'Final price incl. tax (€)';

function createJob() {
  return createBookedShopCase('2027-01-11T07:00:00Z', 'in_repair');
}

async function openForm() {
  const app = await renderShop([createJob()]);
  await openJobs();
  await pressButton('Repair finished');
  return app;
}

async function submitForm(api) {
  await pressButton(/^Finish at/);
  await screen.findByRole('heading', { name: 'Completed' });
  return api.listCalls('POST /submissions/{submissionId}/finish')[0].body;
}

test('an untouched form sends the agreed price, and no label', async () => {
  const { api } = await openForm();

  expect(await submitForm(api)).toEqual({ finalTotalCents: 48000, afterPhotoKeys: [], labels: [] });
});

test('the price includes a change approved since the case was cached', async () => {
  const job = createJob();
  const { api } = await openShopCase(job);
  updateShopCase(api.database, job.submission.id, { maximumFinalTotalCents: 60050 });

  await pressButton('Repair finished');

  expect(await screen.findByDisplayValue('600.50')).toBeOnTheScreen();
});

test('a lower price is sent as typed', async () => {
  const { api } = await openForm();

  await fillField(PRICE, '449,90');

  expect((await submitForm(api)).finalTotalCents).toBe(44990);
});

test('a cent above the agreed price is refused beside the field', async () => {
  await openForm();
  await fillField(PRICE, '480.01');

  await pressButton(/^Finish at/);

  expect(screen.getByText(/^The driver agreed to €480 at most/)).toBeOnTheScreen();
});

test('an after photo is sent', async () => {
  const { api } = await openForm();

  await pressButton('Take photo');

  expect((await submitForm(api)).afterPhotoKeys).toHaveLength(1);
});

test('a confirmation sends the priced damage as the label', async () => {
  const { api } = await openForm();

  await pressControl('checkbox', 'That was right');

  expect((await submitForm(api)).labels).toEqual([
    { itemId: SUBMITTED_ITEM.id, damageType: 'dent', severity: 2 },
  ]);
});

test('a correction sends the changed damage as the label', async () => {
  const { api } = await openForm();

  await pressControl('checkbox', 'Correct it');
  await pressControl('radio', 'Severe');

  expect((await submitForm(api)).labels).toEqual([
    { itemId: SUBMITTED_ITEM.id, damageType: 'dent', severity: 3 },
  ]);
});

test.each([
  ['a confirmation that is taken back', 'That was right'],
  ['a correction that changes nothing', 'Correct it'],
])('%s sends no label', async (_description, secondChoice) => {
  const { api } = await openForm();

  await pressControl('checkbox', 'That was right');
  await pressControl('checkbox', secondChoice);

  expect((await submitForm(api)).labels).toEqual([]);
});
