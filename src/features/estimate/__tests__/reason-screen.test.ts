import { createDraft } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { pressButton } from '../../../../dev/testing/user-actions';

test('a reason changed by going back is sent with the same damages', async () => {
  const { api } = await renderApp();
  await createDraft();

  await pressButton('Back');
  await pressButton(/Lease return/);
  await pressButton('Analyse');

  expect(api.listCalls('POST /requests')[0].body).toMatchObject({
    reason: 'lease_return',
    items: [{ zone: 'left_door' }],
  });
});
