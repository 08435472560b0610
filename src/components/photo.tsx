import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useIsOnline } from '../core/query/use-is-online';
import { useServices } from '../core/services';
import { getCredentialHeaders } from '../core/session/session-store';
import { colors, radii, sizes } from '../theme/tokens';

/** A file on the phone, or a photo on the server. */
export type PhotoSource = { readonly fileName: string } | { readonly url: string };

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

  const imageSource =
    'fileName' in source
      ? { uri: platform.photoFiles.getUri(source.fileName) }
      : {
          uri: `${platform.apiUrl}${source.url}?size=${size}`,
          headers: getCredentialHeaders(session),
        };
  // A photo that failed is loaded again when the connection changes.
  const attempt = `${imageSource.uri} ${isOnline}`;

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, style]}
    >
      {failedAttempt === attempt ? (
        <ImageOff size={sizes.iconLarge} color={colors.textSecondary} />
      ) : (
        <platform.views.Image
          source={imageSource}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedAttempt(attempt)}
        />
      )}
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
});
