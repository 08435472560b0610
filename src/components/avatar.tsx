import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme/tokens';
import { AppText } from './app-text';

/** Returns the first letters of the first and last words: "Carrosserie des Canuts" gives "CC". */
function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

interface AvatarProps {
  readonly name: string;
  readonly size?: number;
}

export function Avatar({ name, size = sizes.touchTarget }: AvatarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant="heading" color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
    borderRadius: radii.field,
  },
});
