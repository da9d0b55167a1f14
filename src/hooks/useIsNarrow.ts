import { useWindowDimensions } from 'react-native';

import { useFontScale } from './useFontScale';

/** In points at a font scale of 1. */
const MIN_REGULAR_WIDTH = 360;

/** Whether a small phone or large text leaves too little width for a label beside a row's text. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
