import { fireEvent, screen } from '@testing-library/react-native';
import { WINTER_OFFER } from '../../../../dev/fake-api/resources/repairers';
import { renderShop } from '../../../../dev/testing/shop-flow';
import {
  fillField,
  pressButton,
  pressControl,
  pressTab,
} from '../../../../dev/testing/user-actions';

const SAVE_OFFER = 'PUT /shop/offers/{offerId}';

async function openOffers() {
  const app = await renderShop([]);
  await pressTab('Shop');
  await pressButton(/^Offers/);
  return app;
}

async function startOffer(percent = '15') {
  const app = await openOffers();
  await pressButton('New offer');
  await fillField('Title', 'Spring polish');
  await fillField('Discount', percent);
  return app;
}

test('a percentage offer runs for 30 days from today by default', async () => {
  const { api } = await startOffer('15 %');

  await pressButton('Publish the offer');

  expect(api.listCalls(SAVE_OFFER)[0].body).toEqual({
    title: 'Spring polish',
    body: '',
    kind: 'pct',
    percent: 15,
    from: '2027-01-11',
    to: '2027-02-10',
  });
});

test('a fixed amount shows its value with tax', async () => {
  await startOffer();

  await pressControl('radio', 'Fixed amount');
  await fillField('Discount before tax', '62,50');

  expect(screen.getByText('€75 incl. tax')).toBeOnTheScreen();
});

test('a fixed amount is sent without the percentage typed before', async () => {
  const { api } = await startOffer('99');
  await pressControl('radio', 'Fixed amount');
  await fillField('Discount before tax', '62,50');

  await pressButton('Publish the offer');

  const { amountCents, percent } = api.listCalls(SAVE_OFFER)[0].body;
  expect({ amountCents, percent }).toEqual({ amountCents: 6250, percent: undefined });
});

test('51% is an error of its field', async () => {
  await startOffer('51');

  await pressButton('Publish the offer');

  expect(await screen.findByHintText(/from 1 to 50/)).toHaveDisplayValue('51');
});

test('a last day before the first is an error of its field', async () => {
  await startOffer();
  await pressButton(/^First day/);
  await pressButton('February 2027');
  await pressButton(/20 February/);

  await pressButton('Publish the offer');

  expect(await screen.findByHintText(/cannot be before/)).toHaveAccessibleName(/^Last day/);
});

test('an offer that starts later is listed as scheduled', async () => {
  await startOffer();
  await pressButton(/^First day/);
  await pressButton(/20 January/);

  await pressButton('Publish the offer');

  expect(await screen.findByRole('heading', { name: 'Scheduled' })).toBeOnTheScreen();
});

test('an edit replaces the offer', async () => {
  await openOffers();
  await pressButton('Edit');
  await fillField('Title', 'Hail week');

  await pressButton('Save');

  expect(await screen.findByText('Hail week')).toBeOnTheScreen();
  expect(screen.queryByText(WINTER_OFFER.title)).not.toBeOnTheScreen();
});

test('an ended offer can no longer be edited', async () => {
  await openOffers();

  await pressButton('End');
  await pressButton('End the offer');

  expect(await screen.findByRole('heading', { name: 'Ended' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

test('a status that spans two pages has one heading', async () => {
  const { api } = await renderShop([]);
  const createPage = (page) =>
    ['running', 'scheduled'].map((status) => ({
      status,
      offer: { ...WINTER_OFFER, id: `${status} ${page}`, title: `${status} ${page}` },
    }));
  api.setHandler('GET /shop/offers', ({ query }) =>
    query.has('cursor') ? { items: createPage(2) } : { items: createPage(1), nextCursor: 'next' },
  );
  await pressTab('Shop');
  await pressButton(/^Offers/);

  fireEvent(await screen.findByText('scheduled 1'), 'endReached');

  await screen.findByText('running 2');
  const headings = screen.getAllByRole('heading', { name: /Running|Scheduled/ });
  expect(headings.map(({ children }) => children[0])).toEqual(['Running', 'Scheduled']);
});
