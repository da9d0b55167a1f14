const TARGET_TICK_COUNT = 4;
const STEP_MULTIPLES = [1, 2, 2.5, 5, 10];

/** Returns round axis values, in ascending order, that enclose `values`. */
export function createTicks(values: number[]): number[] {
  const min = Math.min(...values);
  const highest = Math.max(...values);
  const max = highest === min ? min + Math.max(1, Math.abs(min)) : highest;
  const minStep = max / TARGET_TICK_COUNT - min / TARGET_TICK_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = STEP_MULTIPLES.map((multiple) => multiple * magnitude).find(
    (size) => size >= minStep,
  );
  if (!step) return [0, 1];
  const firstIndex = Math.floor(min / step);
  const tickCount = Math.ceil(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

export interface Circle {
  x: number;
  y: number;
  radius: number;
}

/** `fraction` runs clockwise from the top, from 0 to 1. */
function getPointOnCircle({ x, y, radius }: Circle, fraction: number): { x: number; y: number } {
  const angle = 2 * Math.PI * fraction;
  return { x: x + radius * Math.sin(angle), y: y - radius * Math.cos(angle) };
}

/** Returns an SVG path of two arcs, because one arc cannot describe a full circle. */
export function createSlicePath(circle: Circle, start: number, end: number): string {
  const [from, middle, to] = [start, (start + end) / 2, end].map((fraction) => {
    const { x, y } = getPointOnCircle(circle, fraction);
    return `${x} ${y}`;
  });
  const arc = `A ${circle.radius} ${circle.radius} 0 0 1`;
  return `M ${circle.x} ${circle.y} L ${from} ${arc} ${middle} ${arc} ${to} Z`;
}
