import { SCRIPTED_MODEL_NAME } from '../dev/gguf/scriptedReplies';
import { expect, test } from './support/fixtures';

test('keeps a downloaded model after a restart in airplane mode', async ({ app }) => {
  await app.continueOffline();
  await app.installScriptedModel();
  await app.setAirplaneMode(true);

  await app.launch();
  await app.openTab('Models');

  await expect(app.getButton(`Details of ${SCRIPTED_MODEL_NAME}`)).toBeVisible();
});
