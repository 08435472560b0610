import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createTestEnvironment } from '../../../dev/testing/test-environment';
import { advanceTime } from '../../../dev/testing/timers';
import { AppProviders } from '../../app/app';
import { Photo } from '../photo';

test('a photo that failed to load is requested again after 30 s', async () => {
  render(
    <AppProviders platform={createTestEnvironment().platform}>
      <Photo source={{ url: '/media/key-1' }} />
    </AppProviders>,
  );
  await advanceTime(0);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();

  await advanceTime(30_000);

  expect(screen.UNSAFE_getByType(Image).props.source.uri).toContain('/media/key-1');
});
