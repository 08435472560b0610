import type { ReactElement } from 'react';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { AppText } from '../../components/app-text';
import { colors, radii, typography } from '../../theme/tokens';
import type { BarChartProps } from '../platform';

const GAP_RATIO = 0.24;
const VALUE_LABEL_HEIGHT = 22;

export function BarChart({ bars, width, height }: BarChartProps): ReactElement {
  const columnWidth = width / bars.length;
  const gap = columnWidth * GAP_RATIO;
  const largestValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <GiftedBarChart
      data={bars.map(({ label, value, color }) => ({
        label,
        value,
        frontColor: color,
        topLabelComponent: () => (
          <AppText variant="caption" allowFontScaling={false}>
            {value}
          </AppText>
        ),
      }))}
      width={width}
      height={height}
      // The scale ends above the tallest bar, so that its value is not clipped.
      maxValue={(largestValue * height) / (height - VALUE_LABEL_HEIGHT)}
      barWidth={columnWidth - gap}
      spacing={gap}
      initialSpacing={gap / 2}
      endSpacing={0}
      barBorderTopLeftRadius={radii.small}
      barBorderTopRightRadius={radii.small}
      xAxisColor={colors.divider}
      xAxisLabelTextStyle={{ ...typography.secondary, color: colors.textSecondary }}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      hideYAxisText
      hideRules
      disablePress
      disableScroll
    />
  );
}
