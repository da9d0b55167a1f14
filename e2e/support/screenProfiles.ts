import type { Page } from '@playwright/test';

export interface ScreenProfile {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const SMALL_PHONE: ScreenProfile = {
  name: '320',
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

export const PHONE: ScreenProfile = {
  name: '390',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

export const TABLET: ScreenProfile = {
  name: 'tablet',
  viewport: { width: 1180, height: 820 },
  insets: { top: 24, bottom: 20 },
};

/** The capture options that leave out the tablet. */
export const PHONES = { profiles: [PHONE, SMALL_PHONE] };

export type ScreenEmulator = (profile: ScreenProfile) => Promise<void>;

/** Returns a function that sets the page's size and its status bar and home indicator insets. */
export async function createScreenEmulator(page: Page): Promise<ScreenEmulator> {
  const session = await page.context().newCDPSession(page);
  return async ({ viewport, insets }) => {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(viewport);
  };
}
