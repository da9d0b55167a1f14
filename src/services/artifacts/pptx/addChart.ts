import type PptxGenJS from 'pptxgenjs';

import { DOCUMENT_COLORS, DOCUMENT_FONT, getChartColor } from '../documentTheme';
import { getChartTitle, hasValueLabels } from './chartSchema';
import type { ChartLayout } from './SlideLayout';
import { toPosition } from './slideMasters';

const LABEL_FONT_SIZE = 15;

function getValueFormat(values: number[]): string {
  return values.every(Number.isInteger) ? '#,##0' : '#,##0.0#';
}

/** Adds a native chart, whose data PowerPoint can edit. */
export function addChart(slide: PptxGenJS.Slide, { chart, frame }: ChartLayout): void {
  const { border, ink, muted, paper } = DOCUMENT_COLORS;
  const { type, labels, series } = chart;
  const isPie = type === 'pie';
  const allValues = series.flatMap(({ values }) => values);
  const valueFormat = getValueFormat(allValues);
  const title = getChartTitle(chart);
  // With one series, pptxgenjs gives each bar the next colour of the list.
  const colorCount = isPie ? labels.length : series.length;

  const options: PptxGenJS.IChartOpts = {
    ...toPosition(frame),
    altText: series.map(({ name }) => name).join(', '),
    chartColors: Array.from({ length: colorCount }, (_, index) => getChartColor(index)),
    showTitle: title !== '',
    title,
    titleColor: muted,
    titleFontFace: DOCUMENT_FONT,
    titleFontSize: LABEL_FONT_SIZE + 1,
    showLegend: isPie || series.length > 1,
    legendPos: isPie ? 'r' : 'b',
    legendColor: ink,
    legendFontSize: LABEL_FONT_SIZE,
    showValue: !isPie && hasValueLabels(chart),
    showPercent: isPie,
    dataLabelColor: ink,
    dataLabelFontSize: LABEL_FONT_SIZE,
    dataLabelFormatCode: isPie ? '0%' : valueFormat,
    dataLabelPosition: type === 'line' ? 't' : 'outEnd',
    dataBorder: isPie ? { pt: 1.5, color: paper } : undefined,
    barGapWidthPct: 60,
    lineSize: 3,
    lineDataSymbolSize: 8,
    catAxisLabelColor: muted,
    catAxisLabelFontSize: LABEL_FONT_SIZE,
    catAxisLabelPos: 'low',
    catAxisLineColor: border,
    valAxisLabelColor: muted,
    valAxisLabelFontSize: LABEL_FONT_SIZE - 1,
    valAxisLabelFormatCode: valueFormat,
    valAxisLineShow: false,
    // A bar's length is its value, so its axis must include zero.
    valAxisMinVal: type === 'bar' && allValues.every((value) => value >= 0) ? 0 : undefined,
    valGridLine: { color: border, size: 0.75 },
  };
  slide.addChart(
    type,
    series.map(({ name, values }) => ({ name, values, labels })),
    options,
  );
}
