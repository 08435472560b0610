import { computeScore, metrics, type Metric, type Result } from './metrics';

/** Formats the overall figures, then those per type and per source, as Markdown tables. */
export function formatReport(results: readonly Result[]): string {
  const damagedCars = results.filter(({ photo }) => photo.damageTypes.length > 0);
  const nonVehicles = results.filter(({ photo }) => !photo.isVehicle);
  const damageMetrics = [
    metrics.type,
    metrics.primaryType,
    metrics.confidentShare,
    metrics.confidentType,
    metrics.region,
  ];
  return [
    formatTable(
      ['Measure', 'Result'],
      Object.values(metrics).map((metric) => [metric.label, formatScore(metric, results)]),
    ),
    formatBreakdown('Labelled type', damagedCars, ({ photo }) => photo.primaryType, damageMetrics),
    formatBreakdown('Source', damagedCars, ({ photo }) => photo.source, damageMetrics),
    formatBreakdown('Source', nonVehicles, ({ photo }) => photo.source, [metrics.refused]),
  ].join('\n\n');
}

function formatBreakdown(
  heading: string,
  results: readonly Result[],
  getGroup: (result: Result) => string | undefined,
  columns: readonly Metric[],
): string {
  const groups = [...new Set(results.map(getGroup))].sort();
  return formatTable(
    [heading, ...columns.map((metric) => metric.label)],
    groups.map((group) => {
      const groupResults = results.filter((result) => getGroup(result) === group);
      return [group ?? '', ...columns.map((metric) => formatScore(metric, groupResults))];
    }),
  );
}

function formatScore(metric: Metric, results: readonly Result[]): string {
  const { successCount, totalCount } = computeScore(metric, results);
  if (totalCount === 0) {
    return '-';
  }
  return `${((100 * successCount) / totalCount).toFixed(1)}% (${successCount}/${totalCount})`;
}

function formatTable(headings: readonly string[], rows: readonly (readonly string[])[]): string {
  return [headings, headings.map(() => '---'), ...rows]
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}
