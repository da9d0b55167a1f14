export const PROMOTIONS = ['adFree', 'annual', 'cli'] as const;
export type Promotion = (typeof PROMOTIONS)[number];

/** A promotion has translated texts in the app and opens Plan & usage. A sponsored ad opens `url`. */
export type Ad =
  | { type: 'promotion'; promotion: Promotion }
  | { type: 'sponsored'; title: string; description: string; url: string };

export interface AdSlot {
  /** Resolves to null when there is no ad to show. Receives no user data. */
  loadAd(): Promise<Ad | null>;
}
