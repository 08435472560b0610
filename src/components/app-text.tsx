import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../theme/tokens';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = variant === 'secondary' || variant === 'overline' ? 'textSecondary' : 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
