import { SCRIPTED_MODEL_NAME } from '../dev/gguf/scriptedReplies';
import { injectRequestFault } from './support/accounts';
import type { AppDriver } from './support/AppDriver';
import { ChatDriver } from './support/ChatDriver';
import { getAccount } from './support/devServer';
import { expect, test } from './support/fixtures';

const QUESTION = 'What is 2+2?';
const PENDING_TEXT = '5 usage records waiting to sync';

/** Waits until the open chat has `replyCount` finished replies, and returns their total tokens. */
async function waitForReplyTokens({ page }: AppDriver, replyCount: number): Promise<number> {
  const captions = page.getByText(/\d+ tokens/);
  await expect(captions).toHaveCount(replyCount);
  const texts = await captions.allTextContents();
  return texts.reduce((total, text) => total + Number(/(\d+) tokens/.exec(text)?.[1]), 0);
}

/** Offline, answers three messages of a hosted chat locally and two of another. Returns their tokens. */
async function recordFiveOfflineEvents(app: AppDriver): Promise<number> {
  await app.installScriptedModel();
  const chat = new ChatDriver(app);
  await chat.startChat('Satchel Swift');
  await app.setAirplaneMode(true);
  await chat.sendMessage(QUESTION);
  await app.getButton(`Use ${SCRIPTED_MODEL_NAME}`).click();
  await waitForReplyTokens(app, 1);
  await chat.sendMessage(QUESTION);
  await waitForReplyTokens(app, 2);
  await chat.sendMessage(QUESTION);
  const hostedChatTokens = await waitForReplyTokens(app, 3);
  await app.getButton('Back').click();

  await chat.startChat();
  await chat.sendMessage(QUESTION);
  await waitForReplyTokens(app, 1);
  await chat.sendMessage(QUESTION);
  const localChatTokens = await waitForReplyTokens(app, 2);
  await app.getButton('Back').click();

  await app.openTab('Plan');
  await expect(app.page.getByText(PENDING_TEXT)).toBeVisible();
  return hostedChatTokens + localChatTokens;
}

test('acceptance 7: a hosted request with 100 tokens left is blocked on the device', async ({
  app,
}) => {
  await app.signIn({ plan: 'starter', usedTokens: 299_900, prepaidTokens: 0 });
  const chat = new ChatDriver(app);
  await chat.startChat('Satchel Swift');
  const { requests } = await app.getTraffic();

  await chat.sendMessage(QUESTION);

  await expect(app.getButton('Buy tokens')).toBeVisible();
  await expect(chat.composer).toHaveValue(QUESTION);
  expect(await app.getTraffic()).toEqual({ requests, sentFrames: [] });
});

test('acceptance 8: offline usage syncs once on reconnect', async ({ app, page }) => {
  const testAccount = await app.signIn({ plan: 'starter' });
  const outputTokens = await recordFiveOfflineEvents(app);

  await app.setAirplaneMode(false);

  await expect(page.getByText(/waiting to sync/)).toBeHidden();
  expect(await getAccount(testAccount)).toMatchObject({
    totalOutputTokens: outputTokens,
    allowanceUsedTokens: 0,
  });
});

test('acceptance 8: a batch whose response is lost counts once', async ({ app, page }) => {
  const testAccount = await app.signIn({ plan: 'starter' });
  const outputTokens = await recordFiveOfflineEvents(app);
  const getServerTotal = async () => (await getAccount(testAccount)).totalOutputTokens;
  const removeFault = await injectRequestFault(app, '/usage', 'lostResponse');
  await app.setAirplaneMode(false);
  await expect.poll(getServerTotal).toBe(outputTokens);
  await expect(page.getByText(PENDING_TEXT)).toBeVisible();

  await removeFault();

  await expect(page.getByText(/waiting to sync/)).toBeHidden({ timeout: 30_000 });
  expect(await getServerTotal()).toBe(outputTokens);
});

test('charges a hosted reply to the allowance once', async ({ app, page }) => {
  const testAccount = await app.signIn({ plan: 'starter' });
  const chat = new ChatDriver(app);
  await chat.startChat('Satchel Swift');

  await chat.sendMessage(QUESTION);

  const outputTokens = await waitForReplyTokens(app, 1);
  await app.getButton('Back').click();
  await app.openTab('Plan');
  await expect(page.getByText(`${outputTokens} of 300,000 used`)).toBeVisible();
  await expect(page.getByText(/waiting to sync/)).toBeHidden();
  expect((await getAccount(testAccount)).allowanceUsedTokens).toBe(outputTokens);
});

test('counts a free reply without charging it', async ({ app }) => {
  const testAccount = await app.signIn({ plan: 'starter' });
  const chat = new ChatDriver(app);
  await chat.startChat('Scripted Chat');

  await chat.sendMessage(QUESTION);
  await app.getButton('Agree and send').click();

  const outputTokens = await waitForReplyTokens(app, 1);
  expect(await getAccount(testAccount)).toMatchObject({
    totalOutputTokens: outputTokens,
    allowanceUsedTokens: 0,
  });
});
