import { render, screen } from '@testing-library/react-native';
import { Image } from '../image';

// The preset's mock hides the props that reach the native view. iOS reads the headers from `source`.
jest.mock('react-native/Libraries/Image/Image', () =>
  jest.requireActual('react-native/Libraries/Image/Image.android'),
);

test('the credentials of a photo reach the native view on Android', () => {
  const headers = { Authorization: 'Bearer token' };

  render(<Image source={{ uri: 'https://api.galbe.test/media/1', headers }} />);

  expect(screen.root.props.headers).toEqual(headers);
});
