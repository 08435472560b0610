import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import type { Schemas } from '../core/api/types';
import { useIsOnline } from '../core/query/use-is-online';
import { useServices } from '../core/services';
import { getCredentialHeaders } from '../core/session/session-store';
import { colors, radii, sizes } from '../theme/tokens';
import { calculatePhotoLayout, type Size } from './photo-layout';
import { PhotoRegionMark } from './photo-region-mark';

// A mark would hide most of a smaller thumbnail.
const MIN_MARKED_FRAME_LENGTH = 72;
const RETRY_DELAY_MS = 30_000;

/** A file on the phone, or a photo on the server, whose `region` is marked and kept in view. */
type PhotoSource = { readonly fileName: string } | { readonly url: string } | Schemas['Photo'];

interface PhotoProps {
  readonly source: PhotoSource;
  /** Omit it when the text beside the photo says the same. */
  readonly label?: string;
  readonly size?: 'full' | 'thumbnail';
  readonly resizeMode?: 'cover' | 'contain';
  readonly style?: StyleProp<ViewStyle>;
}

export function Photo({
  source,
  label,
  size = 'thumbnail',
  resizeMode = 'cover',
  style,
}: PhotoProps): ReactElement {
  const { platform, sessionStore } = useServices();
  const session = useStore(sessionStore);
  const isOnline = useIsOnline();
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const [frame, setFrame] = useState<Size>();

  const imageSource =
    'fileName' in source
      ? { uri: platform.photoFiles.getUri(source.fileName) }
      : {
          uri: `${platform.apiUrl}${source.url}?size=${size}`,
          headers: getCredentialHeaders(session),
        };
  // A photo that failed is loaded again when the connection changes, and after a delay.
  const attempt = `${imageSource.uri} ${isOnline}`;
  const hasFailed = failedAttempt === attempt;
  useEffect(() => {
    if (!hasFailed) {
      return undefined;
    }
    const timer = setTimeout(() => setFailedAttempt(undefined), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFailed]);

  const layout =
    frame && 'region' in source && source.region
      ? calculatePhotoLayout(frame, source, source.region, resizeMode)
      : undefined;
  const isMarkAllowed = frame && Math.min(frame.width, frame.height) >= MIN_MARKED_FRAME_LENGTH;

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, style]}
      onLayout={(event) => setFrame(event.nativeEvent.layout)}
    >
      {hasFailed ? (
        <ImageOff size={sizes.iconLarge} color={colors.textSecondary} />
      ) : (
        <platform.views.Image
          source={imageSource}
          resizeMode={resizeMode}
          style={layout ? [styles.positionedImage, layout.image] : StyleSheet.absoluteFill}
          onError={() => setFailedAttempt(attempt)}
        />
      )}
      {layout && isMarkAllowed && !hasFailed && <PhotoRegionMark region={layout.region} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.field,
  },
  positionedImage: { position: 'absolute' },
});
