import { readFile } from 'node:fs/promises';

import type { Download } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { ChatDriver } from './support/ChatDriver';
import {
  getFileCard,
  scriptFileCall,
  sendFirstMessage,
  startKeyChat,
  startScriptedChat,
} from './support/files';
import { expect, test } from './support/fixtures';

async function requestFile(app: AppDriver, prompt: string): Promise<ChatDriver> {
  await app.signIn({ plan: 'pro' });
  const chat = new ChatDriver(app);
  await chat.startChat('Satchel Pro');
  await chat.completeTurn(prompt);
  return chat;
}

async function shareFile(app: AppDriver, buttonName: string): Promise<Download> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.getButton(buttonName).click(),
  ]);
  return download;
}

test('acceptance 4: a CSV request gives a file card whose Open shows 4 rows', async ({
  app,
  page,
}) => {
  await app.continueOffline();
  await app.installScriptedModel();
  await app.setAirplaneMode(true);
  const chat = new ChatDriver(app);
  await chat.startChat();

  await chat.sendMessage('Make a CSV of three fruits and prices');
  await expect(getFileCard(app, 'fruits.csv')).toContainText('CSV · 54 B');
  await app.getButton('Open fruits.csv').click();

  await expect(page.getByRole('row')).toHaveCount(4);
  await expect(page.getByRole('columnheader')).toHaveText(['fruit', 'price']);
  await expect(page.getByRole('row').filter({ hasText: 'cherry' })).toContainText('3.00');
});

test('a spreadsheet opens with computed totals and sheet tabs', async ({ app, page }) => {
  await requestFile(app, 'Make a budget spreadsheet');

  await app.getButton('Open budget-2027.xlsx').click();
  await expect(page.getByRole('row').filter({ hasText: 'Total' })).toContainText('$122,700');
  await page.getByRole('tab', { name: 'Headcount' }).click();

  await expect(page.getByRole('cell', { name: 'Engineering' })).toBeVisible();
});

test('a change gives the next version and keeps the first', async ({ app }) => {
  const chat = await requestFile(app, 'Make a budget spreadsheet');

  await chat.completeTurn('Raise marketing by 10%');

  const cards = getFileCard(app, 'budget-2027.xlsx');
  await expect(cards.filter({ hasText: 'Version 2' })).toContainText('$13,200');
  await expect(cards.filter({ hasNotText: 'Version 2' })).toContainText('$12,000');
  const { sentFrames } = await app.getTraffic();
  expect(sentFrames.at(-1)).toContain('=SUM(B2:B6)');
});

test('a Word document opens as readable text', async ({ app, page }) => {
  await requestFile(app, 'Write a project document');

  await app.getButton('Open project-brief.docx').click();

  await expect(page.getByRole('heading', { name: 'Next steps' })).toBeVisible();
  await expect(page.getByText('Run a two-week trial', { exact: true })).toBeVisible();
});

test('a presentation opens as slides with a chart', async ({ app, page }) => {
  await requestFile(app, 'Make a presentation');

  await app.getButton('Open launch-plan.pptx').click();

  await expect(page.getByTestId('slide').filter({ hasText: 'Slide 3 of 5' })).toContainText(
    /Orders double by summer.*680/,
  );
});

test('a PDF opens in the system viewer and can then be shared', async ({ app, page }) => {
  await requestFile(app, 'Make an invoice PDF');

  const [viewer] = await Promise.all([
    page.waitForEvent('popup'),
    app.getButton('Open invoice-2027-014.pdf').click(),
  ]);
  await viewer.close();

  const bytes = await readFile(await (await shareFile(app, 'Share invoice-2027-014.pdf')).path());
  expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
});

test('a free image opens and zooms', async ({ app, page }) => {
  await app.signIn();
  await new ChatDriver(app).startChat('Scripted Image Lite');
  await sendFirstMessage(app, 'A lighthouse');

  await app.getButton('Open a-lighthouse.png').click();
  const image = page.getByRole('img', { name: 'A lighthouse' }).last();
  await expect.poll(async () => (await image.boundingBox())?.width).toBe(390);
  await app.getButton('Zoom in').click();

  await expect.poll(async () => (await image.boundingBox())?.width).toBe(780);
});

test('an audio clip opens and plays', async ({ app, page }) => {
  await startKeyChat(app, 'Scripted Speech');
  await sendFirstMessage(app, 'Welcome');

  await app.getButton('Open welcome.wav').click();
  await expect(page.getByText('Prompt', { exact: true })).toBeVisible();
  await app.getButton('Play').click();

  await expect(page.getByText(/^0:0[1-9] \//)).toBeVisible();
});

test('a video opens in a player', async ({ app, page }) => {
  await startKeyChat(app, 'Scripted Video');
  await sendFirstMessage(app, 'Waves');
  await app.getButton('Make video').click();

  await app.getButton('Open waves.mp4').click({ timeout: 90_000 });

  const video = page.getByRole('group', { name: 'Waves' }).locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.duration))
    .toBeGreaterThan(0);
});

test('a table of 200,000 cells mounts only the cells near the viewport', async ({ app, page }) => {
  const rows = Array.from({ length: 2000 }, (_, rowIndex) =>
    Array.from({ length: 100 }, (_cell, columnIndex) => `${rowIndex}x${columnIndex}`).join(','),
  );
  await startScriptedChat(app);
  await scriptFileCall(
    app,
    JSON.stringify({ kind: 'csv', fileName: 'large', content: rows.join('\n') }),
  );
  await sendFirstMessage(app, 'A large table');
  await app.getButton('Open large.csv').click();

  await page.getByRole('cell', { name: '1x1', exact: true }).hover();
  await page.mouse.wheel(100_000, 0);
  await expect(page.getByRole('columnheader', { name: '0x99' })).toBeInViewport();
  await page.mouse.wheel(0, 100_000);

  await expect(page.getByRole('cell', { name: '1999x99' })).toBeVisible();
  expect(await page.getByRole('cell').count()).toBeLessThan(600);
});

test('the Files tab shares a file under its own name', async ({ app }) => {
  await requestFile(app, 'Make two files');
  await app.getButton('Back').click();
  await app.openTab('Files');

  const download = await shareFile(app, 'Share fruits.csv');

  expect(download.suggestedFilename()).toBe('fruits.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('banana,0.50\r\n');
});
