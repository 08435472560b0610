import { screen } from '@testing-library/react-native';
import { CHEAPEST_QUOTE } from '../../../../dev/fake-api/resources/quotes';
import {
  AWAITING_CASE,
  changeCase,
  createDeclinedCase,
} from '../../../../dev/testing/case-fixtures';
import { openCaseDetail, openOnlyCase, renderWithCase } from '../../../../dev/testing/case-flow';
import { createDraft } from '../../../../dev/testing/estimate-flow';
import { pressButton } from '../../../../dev/testing/user-actions';

const SUBMIT = 'POST /requests/{requestId}/submit';
const { request } = AWAITING_CASE;
const [itemId = ''] = request.items.map(({ id }) => id);
const photoKeys = request.items.flatMap(({ photos }) => photos.map(({ key }) => key));

async function openWithAnotherDraft() {
  const app = await renderWithCase(createDeclinedCase());
  await createDraft();
  await app.restart();
  await openOnlyCase();
  return app;
}

test('the reason and the repairer’s words are shown', async () => {
  await openCaseDetail(createDeclinedCase({ text: 'Full until March' }));

  expect(await screen.findByLabelText('Status')).toHaveTextContent(
    /No availability.*Full until March/,
  );
});

test('the next quote is not sent without the driver', async () => {
  const { api } = await openCaseDetail(createDeclinedCase());
  await screen.findByText('Atelier du Rhône');

  expect(api.listCalls(SUBMIT)).toHaveLength(0);
});

test('the next quote is sent when the driver confirms', async () => {
  const { api } = await openCaseDetail(createDeclinedCase());

  await pressButton('Request this repairer');

  expect(api.listCalls(SUBMIT).map(({ body }) => body.quoteId)).toEqual([CHEAPEST_QUOTE.id]);
});

test('without a next quote, the results are offered', async () => {
  await openCaseDetail(changeCase(createDeclinedCase(), { nextQuote: undefined }));

  await pressButton('See all results');

  expect(await screen.findByText('3 estimates near 69003')).toBeOnTheScreen();
});

test('applying a proposal corrects the item, then shows prices', async () => {
  const proposals = [{ itemId, damageType: 'crack', severity: 3 } as const];
  const { api } = await openCaseDetail(
    createDeclinedCase({ reason: 'damage_underestimated', proposals }),
  );

  await pressButton('Apply and see new prices');

  expect(await screen.findByText('3 estimates near 69003')).toBeOnTheScreen();
  expect(api.listCalls('PUT /requests/{requestId}/items/{itemId}/correction')).toMatchObject([
    { params: { itemId }, body: { damageType: 'crack', severity: 3 } },
  ]);
});

test('a quote names the damage of an applied proposal', async () => {
  const proposals = [{ itemId, damageType: 'crack', severity: 3 } as const];
  const items = request.items.flatMap((item) => [item, { ...item, id: 'second-item' }]);
  const declinedCase = createDeclinedCase({ reason: 'damage_underestimated', proposals });
  await openCaseDetail(changeCase(declinedCase, { request: { items } }));
  await pressButton('Apply and see new prices');
  await screen.findByText('3 estimates near 69003');

  await pressButton(/Carrosserie Lumière/);

  expect(await screen.findByLabelText('Price per damage')).toHaveTextContent(/Left door · Crack/);
});

test('an edit keeps the request’s id and the server’s remaining photos', async () => {
  const { api } = await openCaseDetail(createDeclinedCase({ reason: 'photos_unusable' }));
  await pressButton('Edit damages and photos');
  await pressButton('Remove photo 1');
  await pressButton('Take photo');

  await pressButton('Analyse');

  await screen.findByText('What we found');
  expect(api.listCalls('POST /media')).toHaveLength(1);
  expect(api.listCalls('POST /requests')).toMatchObject([
    { body: { id: request.id, items: [{ photoKeys: [photoKeys[1], expect.any(String)] }] } },
  ]);
});

test('an edit that was left resumes with its changes', async () => {
  await openCaseDetail(createDeclinedCase());
  await pressButton('Edit damages and photos');
  await pressButton('Remove photo 1');
  await pressButton('Back');

  await pressButton('Edit damages and photos');

  expect(await screen.findAllByRole('img', { name: /^Photo \d$/ })).toHaveLength(1);
});

test('an edit asks before it replaces another draft', async () => {
  const { platform } = await openWithAnotherDraft();

  await pressButton('Edit damages and photos');

  expect(await screen.findByText('Replace your other estimate?')).toBeOnTheScreen();
  expect(platform.photoFiles.files.size).toBe(1);
});

test('sending the next quote keeps another draft', async () => {
  await openWithAnotherDraft();

  await pressButton('Request this repairer');
  await pressButton('Back');

  expect(await screen.findByText('Estimate in progress')).toBeOnTheScreen();
});
