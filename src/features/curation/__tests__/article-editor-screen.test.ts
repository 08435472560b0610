import { screen } from '@testing-library/react-native';
import { CURATOR_USER } from '../../../../dev/fake-api/resources/accounts';
import { createSignedInEnvironment } from '../../../../dev/testing/account-flow';
import { renderApp } from '../../../../dev/testing/render-app';
import {
  fillField,
  pressButton,
  pressControl,
  pressTab,
} from '../../../../dev/testing/user-actions';

async function openEditor(buttonName = 'New article') {
  const app = await renderApp(await createSignedInEnvironment(CURATOR_USER));
  await pressTab('Articles');
  await pressButton(buttonName);
  return app;
}

async function writeArticle() {
  const app = await openEditor();
  await fillField('Title', 'Washer fluid');
  await fillField('Text', '## Winter\n\nUse an antifreeze mix.');
  return app;
}

test('a new article is listed as a draft', async () => {
  await writeArticle();

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Washer fluid/ })).toHaveTextContent(/Draft/);
});

test('the language and the published flag are saved', async () => {
  const { api } = await writeArticle();
  await pressControl('radio', 'French');
  await pressControl('checkbox', /Published/);

  await pressButton('Save');

  const [call] = api.listCalls('PUT /curation/articles/{articleId}');
  expect(call.body).toMatchObject({ language: 'fr', published: true });
});

test('the preview renders the unsaved text', async () => {
  await writeArticle();

  await pressControl('radio', 'Preview');

  expect(screen.getByRole('heading', { name: 'Winter' })).toBeOnTheScreen();
});

test('saving from the preview shows the error of a missing title', async () => {
  await writeArticle();
  await fillField('Title', ' ');
  await pressControl('radio', 'Preview');

  await pressButton('Save');

  expect(await screen.findByHintText('Fill in this field.')).toHaveAccessibleName('Title');
});

test('going back with unsaved edits asks first', async () => {
  await writeArticle();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

test('a deleted article leaves the list', async () => {
  await openEditor(/Check your tyres/);

  await pressButton('Delete the article');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: /Vérifier ses pneus/ })).toBeOnTheScreen();
  expect(screen.queryByText('Check your tyres')).not.toBeOnTheScreen();
});
