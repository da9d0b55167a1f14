import type { ReactElement } from 'react';
import { Circle, G, Line, Polyline, Rect } from 'react-native-svg';

import { useFormatters } from '@/hooks/useFormatters';
import { measureText } from '@/services/artifacts/content/textMetrics';
import { DOCUMENT_COLORS, getChartColor } from '@/services/artifacts/documentTheme';
import { hasValueLabels, type ChartContent } from '@/services/artifacts/pptx/chartSchema';

import { createTicks } from './chartGeometry';
import { ChartLabel, LABEL_FONT_SIZE, LegendEntry, SWATCH_SPACE } from './ChartLabel';

const LABEL_ROW_HEIGHT = 32;
const MIN_LABEL_WIDTH = 48;
const VALUE_LABEL_OFFSET = 16;
/** The share of a category's width that its bars fill. */
const BAR_FILL_RATIO = 0.64;

interface AxisChartProps {
  chart: ChartContent;
  width: number;
  height: number;
}

function Legend({ chart, width, height }: AxisChartProps): ReactElement {
  const { series } = chart;
  const longestName = Math.max(...series.map(({ name }) => measureText(name))) * LABEL_FONT_SIZE;
  const entryWidth = Math.min(width / series.length, longestName + 2 * SWATCH_SPACE);
  return (
    <G>
      {series.map(({ name }, index) => (
        <LegendEntry
          key={index}
          index={index}
          text={name}
          x={width / 2 + (index - series.length / 2) * entryWidth}
          y={height - LABEL_ROW_HEIGHT / 2}
          width={entryWidth}
        />
      ))}
    </G>
  );
}

/** A bar or line chart. */
export function AxisChart({ chart, width, height }: AxisChartProps): ReactElement {
  const { locale } = useFormatters();
  const { type, labels, series } = chart;
  const formatValue = (value: number) => value.toLocaleString(locale, { maximumFractionDigits: 2 });
  const allValues = series.flatMap(({ values }) => values);
  const ticks = createTicks(type === 'bar' ? [0, ...allValues] : allValues);
  const [min = 0, max = 1] = [ticks[0], ticks.at(-1)];
  const hasLegend = series.length > 1;

  const tickWidth = Math.max(...ticks.map((tick) => measureText(formatValue(tick))));
  const left = Math.min(width / 3, (tickWidth + 0.6) * LABEL_FONT_SIZE);
  const bottom = height - LABEL_ROW_HEIGHT * (hasLegend ? 2 : 1);
  const categoryWidth = (width - left) / labels.length;
  const barWidth = (categoryWidth * BAR_FILL_RATIO) / series.length;
  const labelStep = Math.ceil(MIN_LABEL_WIDTH / categoryWidth);
  const getY = (value: number) =>
    bottom - ((value - min) / (max - min)) * (bottom - LABEL_ROW_HEIGHT);
  const getX = (index: number) => left + (index + 0.5) * categoryWidth;

  function renderSeries(values: number[], seriesIndex: number): ReactElement {
    const color = `#${getChartColor(seriesIndex)}`;
    const shift = type === 'bar' ? (seriesIndex - (series.length - 1) / 2) * barWidth : 0;
    const points = values.map((value, index) => ({
      value,
      x: getX(index) + shift,
      y: getY(value),
    }));
    const path = points.map(({ x, y }) => `${x},${y}`).join(' ');
    return (
      <G key={seriesIndex} fill={color}>
        {type === 'line' && <Polyline points={path} fill="none" stroke={color} strokeWidth={4} />}
        {points.map(({ value, x, y }, index) => (
          <G key={index}>
            {type === 'line' ? (
              <Circle cx={x} cy={y} r={5} />
            ) : (
              <Rect
                x={x - barWidth / 2}
                y={Math.min(y, getY(0))}
                width={barWidth}
                height={Math.abs(y - getY(0))}
              />
            )}
            {series.length === 1 && hasValueLabels(chart) && (
              <ChartLabel
                text={formatValue(value)}
                x={x}
                y={(type === 'bar' ? Math.min(y, getY(0)) : y) - VALUE_LABEL_OFFSET}
                color={DOCUMENT_COLORS.ink}
              />
            )}
          </G>
        ))}
      </G>
    );
  }

  return (
    <G>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={left}
            x2={width}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={`#${DOCUMENT_COLORS.border}`}
            strokeWidth={1.5}
          />
          <ChartLabel text={formatValue(tick)} x={left - 8} y={getY(tick)} anchor="end" />
        </G>
      ))}
      {series.map(({ values }, seriesIndex) => renderSeries(values, seriesIndex))}
      {labels.map(
        (label, index) =>
          index % labelStep === 0 && (
            <ChartLabel
              key={index}
              text={label}
              x={getX(index)}
              y={bottom + LABEL_ROW_HEIGHT / 2}
              maxWidth={categoryWidth * labelStep}
            />
          ),
      )}
      {hasLegend && <Legend chart={chart} width={width} height={height} />}
    </G>
  );
}
