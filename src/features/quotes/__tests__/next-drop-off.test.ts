import { screen } from '@testing-library/react-native';
import { CLOSEST_QUOTE, createQuoteList } from '../../../../dev/fake-api/resources/quotes';
import { chooseDeadline, openAnalysis, openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { pressButton } from '../../../../dev/testing/user-actions';

function findCard(name) {
  return screen.findByRole('button', { name });
}

test('a card shows the next drop-off', async () => {
  await renderApp();

  await openResults();

  expect(await findCard(/Carrosserie Lumière/)).toHaveTextContent(/Next drop-off Wed 13 Jan$/);
});

test('a shop without a free slot says so', async () => {
  await renderApp();

  await openResults();

  expect(await findCard(/Monts d’Or/)).toHaveTextContent(/No free drop-off in the next 21 days/);
});

test.each([
  ['2027-01-15T22:30:00Z', /Fri 15 Jan$/],
  ['2027-01-15T23:30:00Z', /Sat 16 JanAfter your deadline$/],
])('with a deadline of 15 January in Paris, a slot at %s reads %s', async (nextSlotStart, text) => {
  const { api } = await renderApp();
  const quotes = createQuoteList([{ ...CLOSEST_QUOTE, nextSlotStart }]);
  api.setResponse('GET /requests/{requestId}/quotes', quotes);
  await openAnalysis();
  await chooseDeadline('15 January');

  await pressButton('See prices');
  await pressButton('Use my position');

  expect(await findCard(/Carrosserie Lumière/)).toHaveTextContent(text);
});
