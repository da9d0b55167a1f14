import type { ModelSource } from '../../models/model-id.js';
import type { DailyUsage } from '../../usage/schemas.js';
import { formatCount, formatDate } from '../format.js';
import { EmptyRow } from './empty-row.js';

const CHART_HEIGHT = 100;
const BAR_WIDTH = 0.7;

// From the bottom of a bar to its top.
const SOURCES: { source: ModelSource; label: string }[] = [
  { source: 'hosted', label: 'Hosted' },
  { source: 'openrouter', label: 'OpenRouter' },
  { source: 'ollama', label: 'Ollama' },
  { source: 'local', label: 'On device' },
];

function sumSources(day: DailyUsage, sources = SOURCES): number {
  return sources.reduce((total, { source }) => total + day[source], 0);
}

function DayBar({ day, x, scale }: { day: DailyUsage; x: number; scale: number }) {
  return (
    <g>
      <title>{`${formatDate(day.date)}: ${formatCount(sumSources(day))} tokens`}</title>
      {SOURCES.map(({ source }, index) => (
        <rect
          class={`source-${source}`}
          x={x}
          y={CHART_HEIGHT - sumSources(day, SOURCES.slice(0, index + 1)) * scale}
          width={BAR_WIDTH}
          height={day[source] * scale}
        />
      ))}
    </g>
  );
}

export function UsageChart({ days }: { days: DailyUsage[] }) {
  const maxTokens = Math.max(...days.map((day) => sumSources(day)));
  if (!days[0] || maxTokens === 0) {
    return (
      <ul class="card list">
        <EmptyRow
          icon="chart"
          title="No usage yet"
          description="It appears here after your first chat."
        />
      </ul>
    );
  }

  return (
    <div class="card stack">
      <svg
        class="chart"
        viewBox={`0 0 ${days.length} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
        role="img"
        aria-label={`Tokens per day, at most ${formatCount(maxTokens)}`}
      >
        {days.map((day, index) => (
          <DayBar day={day} x={index + (1 - BAR_WIDTH) / 2} scale={CHART_HEIGHT / maxTokens} />
        ))}
      </svg>
      <div class="row">
        <small>{formatDate(days[0].date)}</small>
        <small>Today</small>
      </div>
      <ul class="legend">
        {SOURCES.map(({ source, label }) => (
          <li class={`source-${source}`}>
            <small>{label}</small>
            <strong>{formatCount(days.reduce((total, day) => total + day[source], 0))}</strong>
          </li>
        ))}
      </ul>
    </div>
  );
}
