import { screen } from '@testing-library/react-native';
import { createPhoto } from '../../../../dev/fake-api/resources/media';
import { SHOP } from '../../../../dev/fake-api/resources/shop';
import { renderWithShop, storeShop } from '../../../../dev/testing/shop-flow';
import { advanceTime } from '../../../../dev/testing/timers';
import { fillField, pressButton, pressTab } from '../../../../dev/testing/user-actions';
import { POLL_INTERVAL_MS } from '../../../core/query/use-live-options';

const NOTE = 'Your insurance certificate has expired.';

async function openProfile(changes) {
  const app = await renderWithShop(changes);
  await pressTab('Shop');
  await pressButton(/^Profile and rates/);
  return app;
}

test('a saved rate appears on the Shop tab', async () => {
  await openProfile();
  await fillField(/^Bodywork/, '72,50');

  await pressButton('Save');

  expect(await screen.findByText('€72.50 / h')).toBeOnTheScreen();
});

test('an edit keeps the stored photos and the other rates', async () => {
  const { api } = await openProfile();
  await fillField('Number and street', '20 rue des Tuiliers');

  await pressButton('Save');

  expect(api.listCalls('PUT /shop')[0].body).toMatchObject({
    photoKeys: [SHOP.photos[0].key],
    rates: SHOP.rates,
  });
});

test.each(['approved', 'suspended'])('the SIRET of a shop that is %s is locked', async (status) => {
  await openProfile({ status });

  expect(await screen.findByText('SIRET 123 456 782 00010')).toBeOnTheScreen();
  expect(screen.queryByLabelText('SIRET')).not.toBeOnTheScreen();
});

test('the footer names a section with an error', async () => {
  await openProfile();
  await pressButton('Remove photo 1');

  await pressButton('Save');

  expect(await screen.findByText('To correct: Photos.')).toBeOnTheScreen();
});

test('a corrected application becomes pending again', async () => {
  await renderWithShop({ status: 'rejected', statusNote: NOTE });
  await pressButton('Fix and resubmit');
  await fillField('SIRET', '356 000 000 09075');

  await pressButton('Save and resubmit');

  expect(await screen.findByText('We are reviewing your shop')).toBeOnTheScreen();
});

test('leaving an edited profile asks first', async () => {
  await openProfile();
  await fillField('Town', 'Bron');

  await pressButton('Back');

  expect(await screen.findByText('Leave this form?')).toBeOnTheScreen();
});

test('the rates can be changed without the rest of the profile', async () => {
  const { api } = await renderWithShop();
  await pressTab('Shop');
  await pressButton('Change my rates');
  await fillField(/^Paint/, '120');

  await pressButton('Save');

  expect(api.listCalls('PUT /shop')[0].body).toMatchObject({
    address: SHOP.address,
    services: SHOP.services,
    photoKeys: [SHOP.photos[0].key],
    rates: { ...SHOP.rates, paintRateCents: 12000 },
  });
});

describe('after an edit on another phone', () => {
  async function saveAfterRefresh(app, changes) {
    storeShop(app, changes);
    await advanceTime(POLL_INTERVAL_MS);
    await advanceTime(1000);
    await pressButton('Save');
    return app.api.listCalls('PUT /shop')[0].body;
  }

  test('an untouched rate follows the server, and a typed one stays', async () => {
    const app = await openProfile();
    await fillField(/^Bodywork/, '80');
    const rates = { ...SHOP.rates, bodyRateCents: 7500, paintRateCents: 13000 };

    const body = await saveAfterRefresh(app, { rates });

    expect(body.rates).toEqual({ ...rates, bodyRateCents: 8000 });
  });

  test('a new address keeps its own town and position', async () => {
    const app = await openProfile();
    await fillField(/^Bodywork/, '80');
    const address = {
      postcode: '75011',
      city: 'Paris 11e',
      coordinates: { lat: 48.86, lng: 2.38 },
    };

    expect(await saveAfterRefresh(app, address)).toMatchObject(address);
  });

  test('a removed photo stays removed', async () => {
    const photos = ['first', 'second', 'third'].map(createPhoto);
    const app = await openProfile({ photos });
    await pressButton('Remove photo 1');

    const body = await saveAfterRefresh(app, { photos, phone: '+33465710000' });

    expect(body.photoKeys).toEqual(['second', 'third']);
  });

  test('an added photo stays', async () => {
    const app = await openProfile();
    await pressButton('Take photo');

    const body = await saveAfterRefresh(app, { phone: '+33465710000' });

    expect(body.photoKeys).toEqual([SHOP.photos[0].key, expect.any(String)]);
  });

  test('untouched photos follow the server', async () => {
    const app = await openProfile();
    await fillField(/^Bodywork/, '80');

    const body = await saveAfterRefresh(app, { photos: ['first', 'second'].map(createPhoto) });

    expect(body.photoKeys).toEqual(['first', 'second']);
  });
});
