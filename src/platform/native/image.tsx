import type { ReactElement } from 'react';
import { Image as NativeImage } from 'react-native';
import type { PlatformImageProps } from '../platform';

export function Image({ source, ...imageProps }: PlatformImageProps): ReactElement {
  // On Android, React Native sends the headers of a source only when it is in an array.
  return <NativeImage {...imageProps} source={[source]} />;
}
