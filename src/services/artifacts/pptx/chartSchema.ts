import { z } from 'zod';

import { isFields, normalizeFields } from '../content/looseInput';
import { textSchema } from '../content/textSchema';

const MAX_LABEL_COUNT = 60;
const MAX_SERIES_COUNT = 8;
const MAX_LABELLED_POINT_COUNT = 8;
const NUMBER_TEXT = /^-?\d+(\.\d+)?$/;

const TYPE_ALIASES = new Map([
  ['column', 'bar'],
  ['area', 'line'],
  ['donut', 'pie'],
  ['doughnut', 'pie'],
]);

const typeSchema = z.preprocess(
  (value) => {
    if (typeof value !== 'string') return value;
    const name = value.toLowerCase().replace(/[ _-]?chart$/, '');
    return TYPE_ALIASES.get(name) ?? name;
  },
  z.enum(['bar', 'line', 'pie']).default('bar'),
);

const valueSchema = z.preprocess(
  (value) => (typeof value === 'string' && NUMBER_TEXT.test(value) ? Number(value) : value),
  z.number(),
);

const seriesSchema = z.preprocess(
  (value) => normalizeFields(value, { name: ['label', 'title'], values: ['data'] }),
  z.object({ name: textSchema.default(''), values: z.array(valueSchema) }),
);

/** Accepts Chart.js field names, and one series written as `values` beside `labels`. */
function normalizeChart(value: unknown): unknown {
  const flatValue = isFields(value) && isFields(value.data) ? { ...value, ...value.data } : value;
  const chart = normalizeFields(flatValue, { labels: ['categories'], series: ['datasets'] });
  return isFields(chart) && !('series' in chart) ? { ...chart, series: [chart] } : chart;
}

export const chartSchema = z.preprocess(
  normalizeChart,
  z
    .object({
      type: typeSchema,
      labels: z.array(textSchema).min(1).max(MAX_LABEL_COUNT),
      series: z.array(seriesSchema).min(1).max(MAX_SERIES_COUNT),
    })
    .refine(
      ({ labels, series }) => series.every(({ values }) => values.length === labels.length),
      'each series must have one value for each label',
    )
    .refine(
      ({ type, series }) =>
        type !== 'pie' || (series.length === 1 && series[0]?.values.every((value) => value >= 0)),
      'a pie chart must have one series and no negative value',
    ),
);

export type ChartContent = z.infer<typeof chartSchema>;

/** Whether a chart has few enough points for a legible label on each. */
export function hasValueLabels({ type, labels, series }: ChartContent): boolean {
  if (type === 'line' && series.length > 1) return false;
  return labels.length * series.length <= MAX_LABELLED_POINT_COUNT;
}

/** A single series is named above the chart; several are named in the legend. */
export function getChartTitle({ series }: ChartContent): string {
  return series.length === 1 ? (series[0]?.name ?? '') : '';
}
