import { screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { TYRE_ARTICLE } from '../../../../dev/fake-api/resources/articles';
import { renderApp } from '../../../../dev/testing/render-app';
import { createTestEnvironment } from '../../../../dev/testing/test-environment';
import { pressButton, pressControl, pressTab } from '../../../../dev/testing/user-actions';

async function openArticle(bodyMarkdown) {
  const environment = createTestEnvironment();
  environment.api.setResponse('GET /articles', { items: [{ ...TYRE_ARTICLE, bodyMarkdown }] });
  await renderApp(environment);
  await pressTab('Advice');
  await pressButton(/Check your tyres/);
}

test('articles are in the language of the app, under their category', async () => {
  const environment = createTestEnvironment();
  environment.platform.languageCodes = ['fr'];
  await renderApp(environment);

  await pressTab('Conseils');

  expect(await screen.findByLabelText('Entretenir sa voiture')).toHaveTextContent(
    /Vérifier ses pneus/,
  );
});

test('an unopened article of the last page is readable after an offline restart', async () => {
  const environment = createTestEnvironment();
  environment.api.setHandler('GET /articles', ({ query }) =>
    query.has('cursor') ? { items: [TYRE_ARTICLE] } : { items: [], nextCursor: 'page-2' },
  );
  const app = await renderApp(environment);
  await app.restart();
  await app.setOnline(false);
  await app.restart();

  await pressTab('Advice');
  await pressButton(/Check your tyres/);

  expect(await screen.findByRole('heading', { name: 'Pressure' })).toBeOnTheScreen();
});

test('an article leads to the others of its category', async () => {
  const environment = createTestEnvironment();
  const other = { ...TYRE_ARTICLE, id: 'other', title: 'Top up the oil', bodyMarkdown: 'Dipstick' };
  environment.api.setResponse('GET /articles', { items: [TYRE_ARTICLE, other] });
  await renderApp(environment);
  await pressTab('Advice');
  await pressButton(/Check your tyres/);

  await pressButton(/Top up the oil/);

  expect(await screen.findByText('Dipstick')).toBeOnTheScreen();
});

test('an HTTPS link opens', async () => {
  await openArticle('See [the guide](https://galbe.test/guide).');

  await pressControl('link', 'the guide');

  expect(Linking.openURL).toHaveBeenLastCalledWith('https://galbe.test/guide');
});

test.each(['http://galbe.test', 'tel:0100000000', '/guide'])(
  'a link to %s is plain text',
  async (url) => {
    await openArticle(`See [the guide](${url}).`);

    expect(await screen.findByText('See the guide.')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).not.toBeOnTheScreen();
  },
);

test('HTML stays text', async () => {
  await openArticle('<b>Tread</b> depth');

  expect(await screen.findByText('<b>Tread</b> depth')).toBeOnTheScreen();
});

test('an image is dropped, even inside a link', async () => {
  await openArticle('Tread [![tyre](https://galbe.test/tyre.png) depth](https://galbe.test)');

  expect(await screen.findByText(/depth/)).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri)).not.toContain(
    'https://galbe.test/tyre.png',
  );
});
