import { screen } from '@testing-library/react-native';
import { ASSESSMENT, updateRequest } from '../../../../dev/fake-api/resources/requests';
import { createDraft, openAnalysis, openDamages } from '../../../../dev/testing/estimate-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import { pressButton } from '../../../../dev/testing/user-actions';

const ANALYSE = 'POST /requests/{requestId}/analyse';

/** Opens Analysis, where only the first uploaded photo has `qualityIssues`. */
async function analyseWithIssues(qualityIssues) {
  const app = await renderApp();
  let flaggedKey;
  app.api.setHandler(ANALYSE, ({ params }, database) =>
    updateRequest(database, params.requestId, ({ items: [item] }) => {
      const [photo] = item.photos;
      flaggedKey ??= photo.key;
      const photos = [photo.key === flaggedKey ? { ...photo, qualityIssues } : photo];
      return { items: [{ ...item, photos, assessment: ASSESSMENT }] };
    }),
  );
  await openAnalysis();
  await screen.findByLabelText('Result 1');
  return app;
}

test('a damage without a photo shows both shots for its area', async () => {
  await renderApp();
  await openDamages();

  await pressButton('Add windscreen');

  expect(screen.getByText('The whole windscreen, from outside.')).toBeOnTheScreen();
  expect(screen.getByText('From one side, without the flash.')).toBeOnTheScreen();
});

test('after one photo, only the close-up is suggested', async () => {
  await renderApp();

  await createDraft();

  expect(screen.queryByText('One wide shot')).not.toBeOnTheScreen();
  expect(screen.getByText('One close-up at an angle')).toBeOnTheScreen();
});

test('after two photos, no shot is suggested', async () => {
  await renderApp();
  await createDraft();

  await pressButton('Take photo');

  expect(screen.queryByText('One close-up at an angle')).not.toBeOnTheScreen();
});

test.each([
  [['blurred'], 'Photo 1 is blurred'],
  [['dark'], 'Photo 1 is too dark'],
  [['blurred', 'dark'], 'Photo 1 is too dark'],
])('the issues %j read "%s"', async (qualityIssues, title) => {
  await analyseWithIssues(qualityIssues);

  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('a blurred photo does not hold up the prices', async () => {
  await analyseWithIssues(['blurred']);

  await pressButton('See prices');

  expect(screen.getByRole('heading', { name: 'Where is the car?' })).toBeOnTheScreen();
});

test('a retake replaces the photo and analyses again', async () => {
  const { api } = await analyseWithIssues(['blurred']);

  await pressButton('Retake photo 1');

  expect(await screen.findByLabelText('Result 1')).not.toHaveTextContent(/blurred/);
  expect(api.listCalls('POST /requests').at(-1).body.items[0].photoKeys).toHaveLength(1);
});

test('a denied camera keeps the photo and points to the gallery', async () => {
  const { platform } = await analyseWithIssues(['dark']);
  platform.imagePicker.queueResult({ status: 'denied' });

  await pressButton('Retake photo 1');

  expect(screen.getByText(/^Galbe cannot use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Replace photo 1 from the gallery' })).toBeEnabled();
});
