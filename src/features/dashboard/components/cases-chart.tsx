import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/app-text';
import { Card } from '../../../components/card';
import { Row } from '../../../components/layout';
import { SegmentedControl } from '../../../components/segmented-control';
import type { Schemas } from '../../../core/api/types';
import { useFormatter } from '../../../core/format/use-formatter';
import { useServices } from '../../../core/services';
import { colors } from '../../../theme/tokens';

const CHART_HEIGHT = 124;
const MONTH_COUNTS = [6, 12] as const;

export function CasesChart({
  months,
}: {
  readonly months: readonly Schemas['MonthCount'][];
}): ReactElement {
  const { t } = useTranslation('dashboard');
  const { BarChart } = useServices().platform.views;
  const { formatMonth, formatMonthYear } = useFormatter();
  const [width, setWidth] = useState(0);
  const [monthCount, setMonthCount] = useState<(typeof MONTH_COUNTS)[number]>(6);
  const visibleMonths = months.slice(-monthCount);
  const totalCount = visibleMonths.reduce((sum, { caseCount }) => sum + caseCount, 0);

  const bars = visibleMonths.map(({ month, caseCount }, index) => ({
    // Twelve columns have room for an initial only.
    label: monthCount === 12 ? formatMonth(month).charAt(0).toUpperCase() : formatMonth(month),
    value: caseCount,
    // The current month is lighter because it is incomplete.
    color: index === visibleMonths.length - 1 ? colors.accentPressed : colors.primary,
  }));
  const description = visibleMonths
    .map(({ month, caseCount }) => t('chart.month', { month: formatMonthYear(month), caseCount }))
    .join(', ');

  return (
    <Card label={t('chart.title')}>
      <Row wrap justify="space-between">
        <AppText variant="heading" role="heading">
          {t('chart.title')}
        </AppText>
        <AppText variant="secondary">{t('chart.total', { count: totalCount })}</AppText>
      </Row>
      <View
        accessible
        role="img"
        aria-label={description}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && <BarChart bars={bars} width={width} height={CHART_HEIGHT} />}
      </View>
      <SegmentedControl
        label={t('chart.period')}
        options={MONTH_COUNTS.map((value) => ({
          value,
          label: t('chart.months', { monthCount: value }),
        }))}
        value={monthCount}
        onChange={setMonthCount}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: CHART_HEIGHT },
});
