/** The colours of generated files, as hex digits without `#`. They do not follow the app's theme. */
export const DOCUMENT_COLORS = {
  ink: '0F1725',
  muted: '55657C',
  navy: '14264F',
  accent: '2F5BEA',
  accentOnNavy: '93AEFF',
  tint: 'E6EDFF',
  stripe: 'F4F7FB',
  border: 'DAE2EE',
  paper: 'FFFFFF',
} as const;

export const TABLE_ROW_FILLS = {
  header: DOCUMENT_COLORS.navy,
  body: DOCUMENT_COLORS.paper,
  total: DOCUMENT_COLORS.tint,
} as const;

const CHART_COLORS = [
  '2F5BEA',
  '0E9F8A',
  'F2A13B',
  '14264F',
  '8B63E8',
  'E0567A',
  '93AEFF',
  '7A8AA0',
] as const;

export function getChartColor(index: number): string {
  return CHART_COLORS[index % CHART_COLORS.length] ?? DOCUMENT_COLORS.accent;
}

/** Installed on iOS, macOS and Windows; Android and Linux substitute fonts with equal metrics. */
export const DOCUMENT_FONT = 'Arial';
export const CODE_FONT = 'Courier New';
