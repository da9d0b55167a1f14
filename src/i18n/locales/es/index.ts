import account from './account.json';
import chat from './chat.json';
import common from './common.json';
import connections from './connections.json';
import conversations from './conversations.json';
import files from './files.json';
import models from './models.json';
import plan from './plan.json';
import settings from './settings.json';
import transcripts from './transcripts.json';
import voice from './voice.json';
import { errors } from './errors';

export const es = {
  common,
  conversations,
  chat,
  models,
  connections,
  files,
  account,
  plan,
  settings,
  transcripts,
  voice,
  errors,
};
