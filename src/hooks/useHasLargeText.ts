import { useFontScale } from './useFontScale';

const LARGE_FONT_SCALE = 1.3;

/** Whether the system's text size calls for a stacked layout, whatever the window's width. */
export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
