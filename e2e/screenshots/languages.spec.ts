import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/createI18n';

import { SCRIPTED_MODEL_NAME } from '../../dev/gguf/scriptedReplies';
import type { AppDriver } from '../support/AppDriver';
import { ChatDriver } from '../support/ChatDriver';
import { createConversation } from '../support/conversations';
import { expect, test } from '../support/fixtures';
import { PHONES } from '../support/screenProfiles';

const LANGUAGES = [
  { code: 'fr', name: 'Français' },
  { code: 'es', name: 'Español' },
];
const FILE_PROMPT = 'Make a CSV of three fruits and prices';

/** The drivers know the English labels only, so a test prepares its data before it calls this. */
async function selectAppLanguage(app: AppDriver, name: string): Promise<void> {
  await app.openTab('Settings');
  await app.getButton(/^App language/).click();
  await app.page.getByRole('radio', { name }).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

function openTab(app: AppDriver, name: string): Promise<void> {
  return app.page.getByRole('tab', { name, exact: true }).click();
}

/** Captures the top of the screen, and its end under `<name>-end`. */
async function captureLongScreen(app: AppDriver, name: string): Promise<void> {
  const scrollTo = (top: number) => () =>
    app.page.locator('div').evaluateAll((elements, offset) => {
      const scrollViews = elements.filter((view) => getComputedStyle(view).overflowY === 'auto');
      for (const scrollView of scrollViews) scrollView.scrollTop = offset;
    }, top);
  await app.captureScreen(name, { ...PHONES, prepareScreen: scrollTo(0) });
  await app.captureScreen(`${name}-end`, { ...PHONES, prepareScreen: scrollTo(10_000) });
}

for (const { code, name } of LANGUAGES) {
  const t: TFunction<['common', 'account', 'chat', 'models', 'voice']> = createI18n(code).t;

  test.describe(`a device in ${name}`, () => {
    test.use({ locale: code });

    test('sign-in', async ({ app }) => {
      await expect(app.getButton(t('account:signIn.continueOffline'))).toBeVisible();
      await app.captureScreen(`${code}-sign-in`, PHONES);
    });
  });

  test(`the list, a chat, the picker and Voice in ${name}`, async ({ app, page }) => {
    await app.signIn();
    await app.installScriptedModel();
    await new ChatDriver(app).startChat(SCRIPTED_MODEL_NAME);
    await new ChatDriver(app).completeTurn(FILE_PROMPT);
    await app.getButton('Back').click();
    await selectAppLanguage(app, name);
    await openTab(app, t('tabs.Chats'));
    await app.captureScreen(`${code}-conversations`, PHONES);

    await page.getByTestId('conversation-row').click();
    await expect(page.getByTestId('artifact-card')).toBeVisible();
    await app.captureScreen(`${code}-chat`, PHONES);

    await app.getButton(t('models:chip.label', { name: SCRIPTED_MODEL_NAME })).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureLongScreen(app, `${code}-picker`);
    await app.getButton(t('close')).click();

    await app.getButton(t('chat:composer.voice')).click();
    await expect(app.getButton(t('voice:close'))).toBeVisible();
    await app.captureScreen(`${code}-voice`, PHONES);
  });

  test(`Models, Plan and Settings in ${name}`, async ({ app }) => {
    await app.signIn({ plan: 'starter', usedTokens: 187_600 });
    await app.installScriptedModel();
    await createConversation(app, 'What is 2+2?');
    await selectAppLanguage(app, name);
    for (const tab of ['Settings', 'Models', 'Plan'] as const) {
      await openTab(app, t(`tabs.${tab}`));
      await expect(app.page.getByRole('progressbar', { name: t('loading') })).toBeHidden();
      await captureLongScreen(app, `${code}-${tab.toLowerCase()}`);
    }
  });
}
