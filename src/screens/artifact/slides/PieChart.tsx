import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useFormatters } from '@/hooks/useFormatters';
import { DOCUMENT_COLORS, getChartColor } from '@/services/artifacts/documentTheme';
import type { ChartContent } from '@/services/artifacts/pptx/chartSchema';

import { createSlicePath } from './chartGeometry';
import { LegendEntry } from './ChartLabel';

const LEGEND_ROW_HEIGHT = 30;
const LEGEND_GAP = 28;

interface PieChartProps {
  chart: ChartContent;
  width: number;
  height: number;
}

export function PieChart({ chart, width, height }: PieChartProps): ReactElement {
  const { locale } = useFormatters();
  const values = chart.series[0]?.values ?? [];
  const sumValues = (count: number) =>
    values.slice(0, count).reduce((sum, value) => sum + value, 0);
  const total = sumValues(values.length) || 1;
  const radius = Math.min(height, width / 2) / 2 - 4;
  const circle = { x: width / 2 - radius, y: height / 2, radius };
  const legendX = width / 2 + LEGEND_GAP;
  const legendLabels = chart.labels.slice(0, Math.floor(height / LEGEND_ROW_HEIGHT));

  return (
    <G>
      {values.map((_, index) => (
        <Path
          key={index}
          d={createSlicePath(circle, sumValues(index) / total, sumValues(index + 1) / total)}
          fill={`#${getChartColor(index)}`}
          stroke={`#${DOCUMENT_COLORS.paper}`}
          strokeWidth={2}
        />
      ))}
      {legendLabels.map((label, index) => (
        <LegendEntry
          key={index}
          index={index}
          text={`${((values[index] ?? 0) / total).toLocaleString(locale, { style: 'percent' })} ${label}`}
          x={legendX}
          y={circle.y + (index - (legendLabels.length - 1) / 2) * LEGEND_ROW_HEIGHT}
          width={width - legendX}
        />
      ))}
    </G>
  );
}
