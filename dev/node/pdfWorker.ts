import { readFile } from 'node:fs/promises';

import type { Browser } from 'playwright-core';

import type { PageSize } from '@/adapters/Pdf';

import { findChromium } from '../../cli/findChromium';
import { exposeWorkerApi } from './workerProcess';

const POINTS_PER_INCH = 72;

let browser: Promise<Browser> | null = null;

async function launchBrowser(): Promise<Browser> {
  const { chromium } = await import('playwright-core');
  return chromium.launch({ executablePath: findChromium() });
}

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

async function printHtml(html: string, pageSize: PageSize): Promise<Uint8Array> {
  browser ??= launchBrowser();
  const page = await (await browser).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    const margin = formatInches(pageSize.margin);
    return await page.pdf({
      width: formatInches(pageSize.width),
      height: formatInches(pageSize.height),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}

/** Returns null if the PDF needs a password. */
async function extractText(filePath: string): Promise<string | null> {
  const unpdf = await import('unpdf');
  try {
    const { text: pageTexts } = await unpdf.extractText(new Uint8Array(await readFile(filePath)));
    return pageTexts.join('\n');
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') return null;
    throw error;
  }
}

const api = { printHtml, extractText };
export type PdfWorkerApi = typeof api;

exposeWorkerApi(api);
