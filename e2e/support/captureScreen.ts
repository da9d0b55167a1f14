import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import {
  PHONE,
  SMALL_PHONE,
  TABLET,
  type ScreenEmulator,
  type ScreenProfile,
} from './screenProfiles';

const OUTPUT_DIRECTORY = 'screenshots';
const COLOR_SCHEMES = ['dark', 'light'] as const;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** A phone scrolls by touch and by screen reader gestures, with no keyboard focus. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
/** react-native-web removes the role of a modal that another covers, and leaves `aria-modal`. */
const COVERED_MODAL_PATTERN = /^<div(?![^>]* role=)[^>]* aria-modal=/;
/** Insets reach the app after a 50 ms transition, and lists measure their rows over several frames. */
const LAYOUT_FRAME_COUNT = 10;

export interface CaptureOptions {
  /** Defaults to the tablet and both phones. */
  profiles?: ScreenProfile[];
  /** Runs after each change of size, to restore state or a scroll position that the change resets. */
  prepareScreen?: (profile: ScreenProfile) => Promise<unknown>;
  /** Includes the part of a web page below the viewport. */
  isFullPage?: boolean;
}

function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter((node) => !COVERED_MODAL_PATTERN.test(node.html))
      .map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/**
 * Writes `screenshots/<name>.<size>.<scheme>.png` for each size and colour scheme, and fails the
 * test at its end if axe finds a violation. The page ends at the 390 size in light mode.
 */
export async function captureScreen(
  page: Page,
  emulateScreen: ScreenEmulator,
  name: string,
  { profiles = [PHONE, SMALL_PHONE, TABLET], prepareScreen, isFullPage }: CaptureOptions = {},
): Promise<void> {
  await page.mouse.move(0, 0);
  for (const [index, profile] of profiles.entries()) {
    await emulateScreen(profile);
    await waitForLayout(page);
    await prepareScreen?.(profile);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      const label = `${name}.${profile.name}.${colorScheme}`;
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${label}.png`, fullPage: isFullPage });
      if (index === 0) expect.soft(await findViolations(page), label).toEqual([]);
    }
  }
  await emulateScreen(PHONE);
  await waitForLayout(page);
}
