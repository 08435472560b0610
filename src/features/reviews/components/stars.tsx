import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Row } from '../../../components/layout';
import { colors, opacities, sizes } from '../../../theme/tokens';

const STAR_VALUES = [1, 2, 3, 4, 5];

interface StarIconProps {
  readonly isFilled: boolean;
  readonly size: number;
}

function StarIcon({ isFilled, size }: StarIconProps): ReactElement {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? colors.warning : colors.borderStrong}
      fill={isFilled ? colors.star : colors.transparent}
    />
  );
}

export function Stars({ value }: { readonly value: number }): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <Row gap="none" accessible role="img" aria-label={t('stars', { stars: value })}>
      {STAR_VALUES.map((stars) => (
        <StarIcon key={stars} isFilled={stars <= value} size={sizes.iconSmall} />
      ))}
    </Row>
  );
}

interface StarPickerProps {
  /** 0 before a choice. */
  readonly value: number;
  readonly onChange: (stars: number) => void;
}

export function StarPicker({ value, onChange }: StarPickerProps): ReactElement {
  const { t } = useTranslation('reviews');
  return (
    <Row gap="xs" justify="center" role="radiogroup" aria-label={t('form.starsLabel')}>
      {STAR_VALUES.map((stars) => (
        <Pressable
          key={stars}
          role="radio"
          aria-label={t('stars', { stars })}
          aria-checked={stars === value}
          onPress={() => onChange(stars)}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <StarIcon isFilled={stars <= value} size={34} />
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
});
