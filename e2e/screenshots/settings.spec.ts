import { claimPairingCode, injectRequestFault, requestSmsCode } from '../support/accounts';
import type { AppDriver } from '../support/AppDriver';
import { createConversation } from '../support/conversations';
import { updateAccount } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { PHONE, PHONES } from '../support/screenProfiles';

function captureEnd(app: AppDriver, name: string): Promise<void> {
  const version = app.page.getByText(/^Satchel \d/);
  return app.captureScreen(name, {
    ...PHONES,
    prepareScreen: () => version.scrollIntoViewIfNeeded(),
  });
}

test('settings with a quarantined database', async ({ app, page }) => {
  await app.continueOffline();
  await page.evaluate(() =>
    window.simulator.adapters.files.writeBytes('quarantine/1/satchel.db', Uint8Array.of(1)),
  );
  await app.openTab('Settings');
  await expect(app.getButton('Delete damaged data')).toBeAttached();
  await captureEnd(app, 'settings-quarantine');

  await app.getButton('Delete damaged data').click();
  await expect(page.getByText('Delete the damaged data?')).toBeVisible();
  await app.captureScreen('settings-quarantine-delete');
});

test('settings of a local profile', async ({ app, page }) => {
  await app.continueOffline();
  await app.installScriptedModel();
  await createConversation(app, 'What is 2+2?');
  await app.openTab('Settings');
  await app.captureScreen('settings-local');

  await app.getButton('Export all conversations').click();
  await expect(page.getByText('Exported 1 conversation.')).toBeVisible();
  await captureEnd(app, 'settings-exported');
  await app.pickFile(app.getButton('Import conversations'), 'notes.zip', 'not an archive');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureEnd(app, 'settings-backup');

  await app.getButton('Privacy').click();
  await app.captureScreen('privacy');
});

test('settings of a subscriber', async ({ app, page }) => {
  await app.signIn({ plan: 'starter' });
  await app.openTab('Settings');
  await app.captureScreen('settings');
  await captureEnd(app, 'settings-end');

  await app.getButton('Delete account').click();
  await page.getByRole('checkbox').click();
  await app.captureScreen('settings-delete-account');
  await app.getButton('Cancel').click();

  await app.getButton(/@satchel\.test/).click();
  await app.captureScreen('account');
  await app.getButton(/^Change password/).click();
  await app.getButton('Save').click();
  await app.captureScreen('account-password', PHONES);
  await app.getButton('Close').click();
  await app.getButton('Sign out').click();
  await app.captureScreen('account-sign-out', PHONES);
  await app.getButton('Cancel').click();
  await app.getButton('Back').click();

  await app.getButton(/^App language/).click();
  await app.captureScreen('settings-language', PHONES);
  await page.getByRole('radio', { name: 'Français' }).click();
  await app.captureScreen('settings-french', PHONES);
  await page.getByRole('tab', { name: 'Forfait' }).click();
  await app.captureScreen('plan-french', PHONES);
});

test('devices', async ({ app, page }) => {
  const { account } = await app.signIn({ plan: 'starter' });
  const removeFault = await injectRequestFault(app, '/devices', 'refused');
  await app.openTab('Settings');
  await app.getButton('Devices & CLI').click();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await app.captureScreen('devices-load-failed', PHONES);
  await app.setAirplaneMode(true);
  await app.captureScreen('devices-offline', PHONES);

  await removeFault();
  await app.setAirplaneMode(false);
  await expect(page.getByText('No devices linked yet')).toBeVisible();
  await app.captureScreen('devices-empty');
  await app.getButton('Generate a pairing code').click();
  await app.captureScreen('devices-code');

  await claimPairingCode(app, 'build-server-eu-west-1.internal.example.com');
  await expect(page.getByText('is now linked')).toBeVisible();
  await app.captureScreen('devices-linked');
  await app.getButton(/^Revoke build/).click();
  await app.captureScreen('devices-revoke', PHONES);
  await app.getButton('Cancel').click();

  await updateAccount(account.id, { plan: 'free' });
  await app.getButton('Generate a pairing code').click();
  await expect(app.getButton('See plans')).toBeVisible();
  await app.captureScreen('devices-needs-plan', PHONES);
});

test('devices while the list loads', async ({ app }) => {
  await app.signIn({ plan: 'starter' });
  await injectRequestFault(app, '/devices', 'stall');
  await app.openTab('Settings');
  await app.getButton('Devices & CLI').click();
  await app.captureScreen('devices-loading', { profiles: [PHONE] });
});

test('SMS bridge', async ({ app, page }) => {
  await app.signIn({ plan: 'starter' });
  await app.openTab('Settings');
  await app.getButton('SMS bridge').click();
  await expect(app.getButton('Text me a code')).toBeVisible();
  await app.captureScreen('sms');
  await app.getButton('Text me a code').click();
  await app.captureScreen('sms-invalid-number', PHONES);

  const code = await requestSmsCode(app);
  await app.captureScreen('sms-code', PHONES);
  await page.getByLabel('6-digit code').fill(code);
  await app.getButton('Verify').click();
  await expect(app.getButton('Remove')).toBeVisible();
  await app.captureScreen('sms-verified');

  await app.getButton('Remove').click();
  await app.captureScreen('sms-remove', PHONES);
  await page.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(app.getButton('Text me a code')).toBeVisible();
});
