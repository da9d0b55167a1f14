import account from './account.json';
import attachments from './attachments.json';
import backup from './backup.json';
import chat from './chat.json';
import common from './common.json';
import files from './files.json';
import models from './models.json';
import providers from './providers.json';
import voice from './voice.json';

export const errors = {
  ...common,
  ...chat,
  ...providers,
  ...models,
  ...files,
  ...attachments,
  ...account,
  ...backup,
  ...voice,
};
