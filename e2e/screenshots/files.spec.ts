import {
  BUDGET,
  DECK,
  FRUITS,
  INVOICE,
  REPORT,
} from '../../__tests__/services/artifacts/support/sampleContent';
import type { AppDriver } from '../support/AppDriver';
import { ChatDriver } from '../support/ChatDriver';
import {
  deleteStoredFiles,
  getFileCard,
  scriptFileCall,
  sendFirstMessage,
  startKeyChat,
  startScriptedChat,
} from '../support/files';
import { expect, test } from '../support/fixtures';
import { holdQueries, launchWithQueryControl, settleQueries } from '../support/queryControl';
import { PHONE, PHONES, TABLET } from '../support/screenProfiles';

/** The narrowest window with the split view. */
const PORTRAIT_TABLET = { ...TABLET, viewport: { width: 768, height: 1024 } };
/** A development server bundles each document library on first use, and a video job is polled. */
const FILE_TIMEOUT_MS = 180_000;
const LONG_NAME = 'third-quarter-business-review-for-the-board-meeting';

async function startFileChat(app: AppDriver): Promise<ChatDriver> {
  const chat = await startScriptedChat(app);
  await scriptFileCall(app, JSON.stringify({ kind: 'csv', fileName: 'fruits', content: FRUITS }));
  await sendFirstMessage(app, 'Quarterly review');
  await expect(getFileCard(app, 'fruits.csv')).toBeVisible();
  return chat;
}

async function requestFile(
  app: AppDriver,
  kind: string,
  name: string,
  content: unknown,
): Promise<void> {
  await scriptFileCall(app, JSON.stringify({ kind, fileName: name, content }));
  await new ChatDriver(app).sendMessage(`Now as ${kind}, please.`);
  await expect(app.getButton(`Open ${name}.${kind}`)).toBeVisible({ timeout: FILE_TIMEOUT_MS });
  await expect(app.getButton('Start voice mode')).toBeVisible();
}

async function switchModel(app: AppDriver, modelName: string): Promise<void> {
  await app.getButton(/^Model: /).click();
  await new ChatDriver(app).pickModel(modelName);
}

test('spreadsheets', async ({ app, page }) => {
  await startFileChat(app);
  await requestFile(app, 'xlsx', 'budget-2027', BUDGET);
  await app.captureScreen('file-card-tables');
  await app.captureScreen('file-card-tables-portrait', { profiles: [PORTRAIT_TABLET] });

  await app.getButton('Open budget-2027.xlsx').click();
  await page.getByRole('cell', { name: '$113,900' }).click();
  await app.captureScreen('file-viewer-spreadsheet');
  await app.getButton('Back').click();

  await app.getButton('Open fruits.csv').click();
  await expect(page.getByRole('row')).toHaveCount(4);
  await app.captureScreen('file-viewer-csv', PHONES);
});

test('documents and slides', async ({ app, page }) => {
  const chat = await startFileChat(app);
  await requestFile(app, 'pdf', 'invoice', INVOICE);
  await requestFile(app, 'docx', LONG_NAME, REPORT);
  await app.captureScreen('file-card-documents', PHONES);
  await app.getButton(`Open ${LONG_NAME}.docx`).click();
  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
  await app.captureScreen('file-viewer-document');
  await app.getButton('Back').click();

  await requestFile(app, 'pptx', 'review', DECK);
  await app.getButton('Open review.pptx').click();
  await expect(page.getByText('Slide 1 of 7')).toBeVisible();
  await app.captureScreen('file-viewer-slides');
  await page.getByText('Slide 2 of 7').hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('Slide 7 of 7')).toBeInViewport();
  await app.captureScreen('file-viewer-slide-charts', { profiles: [PHONE] });
  await page.getByRole('tab', { name: 'Outline' }).click();
  await app.captureScreen('file-viewer-outline', PHONES);
  await app.getButton('Back').click();

  const partialCall = JSON.stringify({ kind: 'pptx', fileName: 'review', content: DECK }).slice(
    0,
    1000,
  );
  await scriptFileCall(app, partialCall, { isFinished: false });
  await chat.sendMessage('Add a slide on hiring.');
  await expect(page.getByTestId('file-progress-card')).toBeVisible();
  await app.captureScreen('file-card-progress', PHONES);
});

test('media', async ({ app, page }) => {
  const chat = await startKeyChat(app, 'Scripted Image Chat');
  await sendFirstMessage(app, 'Draw a lighthouse');
  await app.getButton('Open lighthouse.png').click();
  await expect(app.getButton('Zoom in')).toBeVisible();
  await app.captureScreen('file-viewer-image');
  await app.getButton('Back').click();

  await switchModel(app, 'Scripted Speech');
  await chat.completeTurn('Welcome to the tour');
  await app.captureScreen('file-card-media', PHONES);
  await app.getButton('Open welcome-to-the-tour.wav').click();
  await expect(page.getByText('Prompt', { exact: true })).toBeVisible();
  await app.captureScreen('file-viewer-audio', PHONES);
  await app.getButton('Back').click();

  await switchModel(app, 'Scripted Video');
  await chat.sendMessage('Waves at dusk');
  await app.getButton('Make video').click();
  await expect(app.getButton('Open waves-at-dusk.mp4')).toBeVisible({ timeout: FILE_TIMEOUT_MS });
  await app.captureScreen('file-card-video', PHONES);
  await app.getButton('Open waves-at-dusk.mp4').click();
  await expect(page.getByText('Prompt', { exact: true })).toBeVisible();
  await app.captureScreen('file-viewer-video', PHONES);
});

test('the Files tab without files', async ({ app, page }) => {
  await app.continueOffline();
  await app.openTab('Files');
  await expect(page.getByText('No files yet')).toBeVisible();
  await app.captureScreen('files-empty');
});

test('the Files tab with a failing query', async ({ app, page }) => {
  await launchWithQueryControl(app);
  await app.continueOffline();
  await holdQueries(app, /from "artifacts".* limit /);
  await app.openTab('Files');
  await expect(page.getByRole('radio', { name: 'All' })).toBeVisible();
  await app.captureScreen('files-loading', PHONES);

  await settleQueries(app, 'error');
  await expect(page.getByText('Your files couldn’t be loaded')).toBeVisible();
  await app.captureScreen('files-failed', PHONES);
});

test('the Files tab', async ({ app, page }) => {
  const chat = await startFileChat(app);
  await requestFile(app, 'pdf', 'invoice', INVOICE);
  await requestFile(app, 'docx', LONG_NAME, REPORT);
  await requestFile(app, 'pptx', 'review', DECK);
  await requestFile(app, 'xlsx', 'budget-2027', BUDGET);
  await chat.completeTurn('Raise marketing by 10%');
  await switchModel(app, 'Scripted Image Chat');
  await chat.completeTurn('Draw a lighthouse');
  await app.getButton('Back').click();
  await app.openTab('Files');
  await expect(page.getByTestId('file-row')).toHaveCount(7);
  await app.captureScreen('files');

  await app.getButton('More for review.pptx').click();
  await app.captureScreen('files-menu', PHONES);
  await app.getButton('Delete').click();
  await expect(page.getByText('Delete this file?')).toBeVisible();
  await app.captureScreen('files-delete', PHONES);
  await app.getButton('Cancel').click();

  await page.getByRole('radio', { name: 'Video' }).click();
  await app.captureScreen('files-no-results', PHONES);
});

test('a file that is loading, and was deleted meanwhile', async ({ app, page }) => {
  await launchWithQueryControl(app);
  await app.continueOffline();
  await app.installScriptedModel();
  const chat = new ChatDriver(app);
  await chat.startChat();
  await chat.completeTurn('Make a CSV of three fruits and prices');
  await holdQueries(app, /from "artifacts"/);
  await app.getButton('Open fruits.csv').click();
  await expect(page.getByText('Opening the file')).toBeVisible();
  await app.captureScreen('file-viewer-loading', PHONES);

  await settleQueries(app, 'empty');
  await expect(page.getByText('This file was deleted')).toBeVisible();
  await app.captureScreen('file-viewer-deleted', PHONES);
});

test('an empty sheet', async ({ app, page }) => {
  await startFileChat(app);
  const sheets = [...BUDGET.sheets, { name: 'Notes', rows: [] }];
  await requestFile(app, 'xlsx', 'budget-2027', { sheets });
  await app.getButton('Open budget-2027.xlsx').click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(page.getByText('This sheet is empty')).toBeVisible();
  await app.captureScreen('file-viewer-empty-sheet', PHONES);
});

test('a PDF that was made again in the viewer', async ({ app }) => {
  await startFileChat(app);
  await requestFile(app, 'pdf', 'invoice', INVOICE);
  await deleteStoredFiles(app);
  await app.launchApp();
  await app.openTab('Files');
  await app.getButton(/^invoice\.pdf, File missing/).click();
  await app.getButton('Make it again').click();
  await expect(app.getButton('Open PDF')).toBeVisible();
  await app.captureScreen('file-viewer-pdf', PHONES);
});

test('an unreadable file', async ({ app, page }) => {
  await startKeyChat(app, 'Scripted Image Chat');
  await page.evaluate(() => {
    const { files } = window.simulator.adapters;
    const { writeBytes } = files;
    files.writeBytes = (path, bytes) => writeBytes(path, bytes.slice(0, 8));
  });
  await sendFirstMessage(app, 'Draw a lighthouse');
  await expect(app.getButton('Open lighthouse.png')).toBeVisible();
  await app.captureScreen('file-card-unreadable', PHONES);
  await app.getButton('Open lighthouse.png').click();
  await expect(page.getByText('This file can’t be shown')).toBeVisible();
  await app.captureScreen('file-viewer-unreadable', PHONES);
});

test('a missing file', async ({ app, page }) => {
  await startFileChat(app);
  await deleteStoredFiles(app);
  await app.launchApp();
  await app.getButton(/^Quarterly review/).click();
  await expect(app.getButton('Make it again')).toBeVisible();
  await app.captureScreen('file-card-missing', PHONES);

  await app.getButton('Back').click();
  await app.openTab('Files');
  await app.getButton(/^fruits\.csv, File missing/).click();
  await expect(page.getByText(/still has its content/)).toBeVisible();
  await app.captureScreen('file-viewer-missing', PHONES);
});
