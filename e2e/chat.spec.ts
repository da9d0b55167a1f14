import { SCRIPTED_GREETING } from '../dev/gguf/scriptedReplies';
import type { AppDriver } from './support/AppDriver';
import { ChatDriver } from './support/ChatDriver';
import { expect, test } from './support/fixtures';

const TURN_COUNT = 20;
const HOUR_MS = 3_600_000;
const ANSWER = 'Two plus two equals four.';

async function startOfflineChat(app: AppDriver): Promise<ChatDriver> {
  await app.continueOffline();
  await app.installScriptedModel();
  await app.setAirplaneMode(true);
  const chat = new ChatDriver(app);
  await chat.startChat();
  return chat;
}

async function startHostedChat(app: AppDriver): Promise<ChatDriver> {
  await app.signIn({ plan: 'pro' });
  const chat = new ChatDriver(app);
  await chat.startChat('Satchel Pro');
  return chat;
}

test('acceptance 2: a local model streams a reply in airplane mode', async ({ app, page }) => {
  const chat = await startOfflineChat(app);

  await chat.sendMessage('hi');

  await expect(chat.replies).toContainText(SCRIPTED_GREETING);
  await expect(chat.replies).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByText(/^Scripted test model · \d+ tokens/)).toBeVisible();
  await expect(app.getButton('Retry')).toBeHidden();
});

test('acceptance 3: a plain question gets text and no file card', async ({ app }) => {
  const chat = await startOfflineChat(app);

  await chat.completeTurn('What is 2+2?');

  await expect(chat.replies).toContainText(ANSWER);
  await expect(app.getButton(/^Open/)).toBeHidden();
});

for (const [clockName, clockStepMs] of [
  ['a steady clock', 0],
  ['a clock that moves backwards', -HOUR_MS],
] as const) {
  test(`acceptance 12: 40 messages reload in send order with ${clockName}`, async ({
    app,
    page,
  }) => {
    const questions = Array.from(
      { length: TURN_COUNT },
      (_, index) => `${index + 1}. What is 2+2?`,
    );
    const chat = await startOfflineChat(app);
    for (const question of questions) {
      await page.evaluate((stepMs) => {
        const getTime = Date.now;
        Date.now = () => getTime() + stepMs;
      }, clockStepMs);
      await chat.completeTurn(question);
    }

    await page.setViewportSize({ width: 390, height: 4000 });
    await app.launchApp();
    await app.getButton(/^1\. What is 2\+2/).click();

    await expect
      .poll(() => chat.readVisibleMessages())
      .toEqual(questions.flatMap((question) => [question, expect.stringContaining(ANSWER)]));
  });
}

test('an offline chat and its file survive a restart', async ({ app, page }) => {
  const chat = await startOfflineChat(app);
  await chat.completeTurn('hi');
  await chat.completeTurn('Make a CSV of three fruits and prices');

  await app.launchApp();
  await app.getButton(/^hi/i).click();

  await expect
    .poll(() => chat.readVisibleMessages())
    .toEqual([
      'hi',
      expect.stringContaining(SCRIPTED_GREETING),
      'Make a CSV of three fruits and prices',
      expect.stringContaining('fruits.csv'),
    ]);
  await app.getButton(/^Open/).click();
  await expect(page.getByRole('table', { name: 'fruits.csv' }).getByRole('row')).toHaveCount(4);
});

test('an edited question keeps its earlier version with its files, and search finds it', async ({
  app,
  page,
}) => {
  const chat = await startHostedChat(app);
  const fileNames = page.getByText('budget-2027.xlsx').filter({ visible: true });
  await page.setViewportSize({ width: 390, height: 1600 });
  await app.pickFile(app.getButton('Attach a document'), 'costs.csv', 'item;cost\nRent;1200,50\n');
  await expect(app.getButton('Remove costs.csv')).toBeVisible();
  await chat.completeTurn('Turn this into a spreadsheet');
  await chat.completeTurn('Raise marketing by 10%');
  await expect(fileNames).toHaveCount(2);
  expect((await app.getTraffic()).sentFrames.join()).toContain('1200,50');

  await app.getButton('Turn this into a spreadsheet').click();
  await app.getButton('Edit and resend').click();
  await expect(app.getButton('Cancel editing')).toBeVisible();
  await chat.completeTurn('What is 2+2?');
  await expect(fileNames).toHaveCount(0);

  await app.getButton('Previous version').click();
  await expect(fileNames).toHaveCount(2);

  await app.getButton('Back').click();
  await page.getByLabel('Search chats and messages').fill('higher');
  await app.getButton(/10% higher/).click();
  await expect(chat.replies.getByText(/10% higher/)).toBeInViewport();
});

test('the transcript follows a reply until the user scrolls up', async ({ app, page }) => {
  const chat = await startHostedChat(app);
  await page.setViewportSize({ width: 320, height: 480 });
  await chat.completeTurn('Show some markdown');
  await chat.sendMessage('Never stop');
  const reply = page.locator('[data-testid=assistant-message][aria-busy=true]');
  const getReplyHeight = async () => (await reply.boundingBox())?.height ?? 0;
  await expect.poll(getReplyHeight).toBeGreaterThan(400);
  await expect(reply.getByText('●')).toBeInViewport();

  await chat.scrollBy(-300);
  await expect(app.getButton('Jump to latest')).toBeVisible();
  const initialBox = (await reply.boundingBox())!;
  await expect.poll(getReplyHeight).toBeGreaterThan(initialBox.height + 400);

  expect(Math.abs((await reply.boundingBox())!.y - initialBox.y)).toBeLessThanOrEqual(2);
  await app.getButton('Jump to latest').click();
  await expect(reply.getByText('●')).toBeInViewport();
});

test('a chat reopens at the end of a reply that is taller than the screen', async ({
  app,
  page,
}) => {
  const chat = await startHostedChat(app);
  await page.setViewportSize({ width: 320, height: 480 });
  await chat.completeTurn('Show some markdown');
  await app.getButton('Back').click();

  await app.getButton(/^Show some markdown/).click();

  await expect(page.getByText(/^Read more at/)).toBeInViewport();
  await expect(app.getButton('Jump to latest')).toBeHidden();
});

test('a 400-line paste limits the composer to six lines', async ({ app }) => {
  const text = Array.from({ length: 400 }, () => 'x'.repeat(80)).join('\n');
  await app.continueOffline();
  const chat = new ChatDriver(app);
  await chat.startChat();

  await chat.composer.fill(text);

  expect((await chat.composer.boundingBox())?.height).toBe(6 * 22 + 22);
  await expect(app.getButton('Send')).toBeInViewport({ ratio: 1 });
  await expect(chat.composer).toHaveValue(text);
});

test('the OpenRouter notice comes before the first request only', async ({ app }) => {
  await app.signIn();
  const chat = new ChatDriver(app);
  await chat.startChat('Scripted Chat');
  await chat.sendMessage('Hello');
  await expect(app.getButton('Agree and send')).toBeVisible();
  expect((await app.getTraffic()).sentFrames).toEqual([]);

  await app.getButton('Agree and send').click();
  await expect(app.getButton('Copy')).toBeVisible();
  await chat.completeTurn('What is 2+2?');

  await expect(chat.transcript).toContainText('2 + 2 = 4.');
});

test('picking a model with the missing capability answers the request', async ({ app, page }) => {
  const chat = await startHostedChat(app);
  await chat.completeTurn('Draw a lighthouse');
  await expect(chat.replies).toContainText(
    "This model can't make images – pick one with the image filter.",
  );

  await app.getButton('Show image models').click();
  await chat.pickModel('Scripted Image Lite');
  await app.getButton('Agree and send').click();

  await expect(page.getByText(/\.png$/)).toBeVisible();
  await expect(chat.composer).toHaveAttribute('placeholder', 'Describe an image');
});
