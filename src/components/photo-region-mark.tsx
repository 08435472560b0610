import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../theme/tokens';
import type { Rectangle, Size } from './photo-layout';

// Keeps the strokes clear of the rounded frame when the region reaches its edge.
const INSET = 6;
const MIN_SIDE_LENGTH = 32;
const MAX_CORNER_LENGTH = 18;
const CORNER_RADIUS = 6;

function createCornersPath({ width, height }: Size): string {
  const cornerLength = Math.min(MAX_CORNER_LENGTH, (Math.min(width, height) - 2 * INSET) / 3);
  const corners = [
    { x: INSET, y: INSET, directionX: 1, directionY: 1 },
    { x: width - INSET, y: INSET, directionX: -1, directionY: 1 },
    { x: INSET, y: height - INSET, directionX: 1, directionY: -1 },
    { x: width - INSET, y: height - INSET, directionX: -1, directionY: -1 },
  ];
  return corners
    .map(
      ({ x, y, directionX, directionY }) =>
        `M${x} ${y + directionY * cornerLength}V${y + directionY * CORNER_RADIUS}` +
        `Q${x} ${y} ${x + directionX * CORNER_RADIUS} ${y}H${x + directionX * cornerLength}`,
    )
    .join('');
}

/** Four corners that leave the damage uncovered. Their dark outline shows on a white car. */
export function PhotoRegionMark({ region }: { readonly region: Rectangle }): ReactElement {
  const { t } = useTranslation();
  const width = Math.max(MIN_SIDE_LENGTH, region.width);
  const height = Math.max(MIN_SIDE_LENGTH, region.height);
  const left = region.left - (width - region.width) / 2;
  const top = region.top - (height - region.height) / 2;
  const path = createCornersPath({ width, height });
  return (
    <View
      accessible
      role="img"
      aria-label={t('photoViewer.region')}
      style={[styles.mark, { left, top, width, height }]}
    >
      <Svg width={width} height={height}>
        <G fill="none" strokeLinecap="round">
          <Path d={path} stroke={colors.overlay} strokeWidth={5.5} />
          <Path d={path} stroke={colors.accent} strokeWidth={2.5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', pointerEvents: 'none' },
});
