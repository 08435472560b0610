import { screen } from '@testing-library/react-native';
import { createPhoto } from '../../../../dev/fake-api/resources/media';
import { createShopCase, summariseShopCase } from '../../../../dev/fake-api/resources/shop-cases';
import { renderShop } from '../../../../dev/testing/shop-flow';
import { pressButton, pressTab } from '../../../../dev/testing/user-actions';

async function openThreads(shopCase, changes) {
  const { api } = await renderShop([shopCase]);
  const lastMessage = {
    id: 'message',
    submissionId: shopCase.submission.id,
    text: 'Is Friday possible?',
    sentAt: '2026-12-01T09:00:00Z',
    read: false,
    photos: [],
    ...changes,
  };
  api.setResponse('GET /shop/threads', {
    items: [
      { case: summariseShopCase(shopCase), lastMessage, isOpen: shopCase.submission.isThreadOpen },
    ],
  });
  await pressTab('Messages');
}

test('a thread shows its case, its latest message and its unread count', async () => {
  await openThreads(createShopCase({ unreadMessageCount: 2 }), { isOwn: false });

  expect(await screen.findByRole('button', { name: /Driver in Lyon/ })).toHaveTextContent(
    'Driver in Lyon1 DecLeft doorIs Friday possible?2',
  );
});

test('the repairer’s own message is marked as theirs', async () => {
  await openThreads(createShopCase(), { isOwn: true });

  expect(await screen.findByText('You: Is Friday possible?')).toBeOnTheScreen();
});

test('a thread opens under the driver’s title', async () => {
  await openThreads(createShopCase(), { isOwn: false });

  await pressButton(/Driver in Lyon/);

  expect(await screen.findByRole('heading', { name: 'Driver in Lyon' })).toBeOnTheScreen();
});

test('a thread leads to its case', async () => {
  await openThreads(createShopCase(), { isOwn: false });
  await pressButton(/Driver in Lyon/);

  await pressButton('Open the case');

  expect(await screen.findByRole('heading', { name: 'Case G-4F7K2M' })).toBeOnTheScreen();
});

test('a message without text is listed by its photos', async () => {
  const photos = ['first', 'second'].map(createPhoto);
  await openThreads(createShopCase(), { isOwn: true, text: '', photos });

  expect(await screen.findByText('You: 2 photos')).toBeOnTheScreen();
});

test('a thread that the server has closed opens without a field', async () => {
  await openThreads(createShopCase({ status: 'completed', isThreadOpen: false }), { isOwn: false });

  await pressButton(/Driver in Lyon/);

  expect(await screen.findByText('This conversation is closed.')).toBeOnTheScreen();
});

test('without any thread, the list says how to start one', async () => {
  await renderShop([]);

  await pressTab('Messages');

  expect(await screen.findByText(/^Open a request to ask the driver/)).toBeOnTheScreen();
});
