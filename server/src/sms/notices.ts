/** Texts for users. Each fits one GSM-7 message. */
export const NOTICES = {
  stop: 'Satchel: you will get no more texts. Reply START to turn them back on.',
  start: 'Satchel: texts are back on. Reply HELP for help or STOP to turn them off.',
  help: 'Satchel answers questions by text. Link your number in the app under Settings > SMS bridge. Message rates may apply. Reply STOP to opt out.',
  noTokens:
    'Satchel: you are out of tokens. Buy more in the app, or wait for your allowance to reset.',
  dailyLimit: "Satchel: you have reached today's limit for texts. It resets at midnight UTC.",
  // An identical text within REDELIVERY_WINDOW_MINUTES is dropped as a redelivery.
  failed: 'Satchel could not answer just now. Please reword your text or resend it in 10 minutes.',
};

export function formatCodeNotice(code: string, lifetimeMinutes: number): string {
  return `Your Satchel code is ${code}. It expires in ${lifetimeMinutes} minutes. Reply STOP to opt out.`;
}
