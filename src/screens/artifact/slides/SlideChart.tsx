import type { ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { getChartTitle } from '@/services/artifacts/pptx/chartSchema';
import type { ChartLayout } from '@/services/artifacts/pptx/SlideLayout';

import { AxisChart } from './AxisChart';
import { ChartLabel } from './ChartLabel';
import { PieChart } from './PieChart';

const TITLE_HEIGHT = 28;

/** Fills its parent. The coordinates inside are slide points. */
export function SlideChart({ chart, frame }: ChartLayout): ReactElement {
  const { width, height } = frame;
  const title = getChartTitle(chart);
  const top = title ? TITLE_HEIGHT : 0;
  const Chart = chart.type === 'pie' ? PieChart : AxisChart;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <ChartLabel text={title} x={width / 2} y={TITLE_HEIGHT / 2} maxWidth={width} />
      <G transform={`translate(0 ${top})`}>
        <Chart chart={chart} width={width} height={height - top} />
      </G>
    </Svg>
  );
}
