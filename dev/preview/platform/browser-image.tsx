import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Image } from 'react-native';
import type { PlatformImageProps } from '../../../src/platform/platform';
import { PHOTO_URI_PREFIX, readPhotoFile } from './photo-files';

async function fetchImage({ uri, headers }: PlatformImageProps['source']): Promise<Blob> {
  if (uri.startsWith(PHOTO_URI_PREFIX)) {
    return readPhotoFile(uri);
  }
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.blob();
}

function LoadedImage({ source, ...imageProps }: PlatformImageProps): ReactElement | null {
  const [objectUrl, setObjectUrl] = useState<string>();
  const loadImage = useEffectEvent(() => {
    fetchImage(source).then(
      (blob) => setObjectUrl(URL.createObjectURL(blob)),
      () => imageProps.onError?.(),
    );
  });

  useEffect(() => loadImage(), []);
  useEffect(() => () => URL.revokeObjectURL(objectUrl ?? ''), [objectUrl]);

  return objectUrl ? <Image source={{ uri: objectUrl }} {...imageProps} /> : null;
}

/** An `<img>` cannot send headers or read Cache Storage, so the bytes are fetched first. */
export function BrowserImage(props: PlatformImageProps): ReactElement {
  return <LoadedImage key={props.source.uri} {...props} />;
}
