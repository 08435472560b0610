import { screen } from '@testing-library/react-native';
import { changeCase, createDeclinedCase } from '../../../../dev/testing/case-fixtures';
import { openCaseDetail } from '../../../../dev/testing/case-flow';
import { openResults } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { pressButton, pressControl } from '../../../../dev/testing/user-actions';
import { casesEn } from '../../cases/locales/en';

test('Results opened from a case start from its saved search', async () => {
  const search = { sort: 'cheapest', services: ['pickup'], radiusKm: 60 };
  const { api } = await openCaseDetail(changeCase(createDeclinedCase(), { request: { search } }));

  await pressButton(casesEn.actions.allResults);

  const queries = api.listCalls('GET /requests/{requestId}/quotes').map(({ query }) => `${query}`);
  expect(queries).toEqual(['sort=cheapest&services=pickup&radiusKm=60']);
});

test('the search is kept after a return to Analysis', async () => {
  await renderApp();
  await openResults();
  await pressControl('radio', 'Cheapest');

  await pressButton('Back');
  await pressButton('See prices');

  expect(screen.getByRole('radio', { name: 'Cheapest' })).toBeChecked();
});
