import * as files from './sample-files.js';
import * as texts from './sample-texts.js';

const SLOW_CHUNK_DELAY_MS = 250;
const ENDLESS_CHUNK_DELAY_MS = 50;

export interface Prompt {
  text: string;
  imageCount: number;
  /** True when the request answers a rejected `create_file` call. */
  isRepair: boolean;
}

export interface Script {
  reasoning?: string;
  text?: string;
  fileCalls?: files.FileCall[];
  chunkDelayMs?: number;
  /** What follows the content. The default is a normal finish. */
  ending?: 'length' | 'repeat' | 'errorEvent' | 'disconnect' | 'silence';
}

type ScriptEntry = [trigger: RegExp, script: Script | ((prompt: Prompt) => Script)];

function offerFile(text: string, ...fileCalls: files.FileCall[]): Script {
  return { text, fileCalls };
}

const budgetScript = offerFile('Here is a quarterly budget with totals.', files.createBudget(1));
const invalidBudgetScript: Script = { fileCalls: [files.INVALID_BUDGET] };

const SCRIPTS: ScriptEntry[] = [
  [/error midstream/i, { text: texts.PARTIAL_TEXT, ending: 'errorEvent' }],
  [/error disconnect/i, { text: texts.PARTIAL_TEXT, ending: 'disconnect' }],
  [/error silence/i, { text: texts.PARTIAL_TEXT, ending: 'silence' }],
  [
    /never stop/i,
    { text: `${texts.LONG_TEXT} `, ending: 'repeat', chunkDelayMs: ENDLESS_CHUNK_DELAY_MS },
  ],
  [/slowly/i, { text: texts.LONG_TEXT, chunkDelayMs: SLOW_CHUNK_DELAY_MS }],
  [/length limit/i, { text: texts.PARTIAL_TEXT, ending: 'length' }],
  [/\becho\b/i, ({ text }) => ({ text })],
  [/2 ?\+ ?2/, { text: '2 + 2 = 4.' }],
  [/invalid file/i, ({ isRepair }) => (isRepair ? budgetScript : invalidBudgetScript)],
  [/broken file/i, invalidBudgetScript],
  [
    /raise marketing/i,
    offerFile('Marketing is now 10% higher in every quarter.', files.createBudget(1.1)),
  ],
  [/two files/i, offerFile('Here are both files.', files.FRUIT_CSV, files.PROJECT_BRIEF)],
  [/spreadsheet|xlsx|excel/i, budgetScript],
  [/csv/i, offerFile('Here are three fruits with their prices.', files.FRUIT_CSV)],
  [/pdf/i, offerFile('Here is the invoice.', files.INVOICE_PDF)],
  [/presentation|slides|deck|pptx/i, offerFile('Here is the launch deck.', files.LAUNCH_DECK)],
  [/document|docx/i, offerFile('Here is the project brief.', files.PROJECT_BRIEF)],
  [/image|picture|draw/i, { fileCalls: [files.LIGHTHOUSE_IMAGE] }],
  [/audio/i, { fileCalls: [files.WELCOME_AUDIO] }],
  [/video/i, { fileCalls: [files.WAVES_VIDEO] }],
  [/think|reason/i, { reasoning: texts.REASONING, text: texts.REASONED_ANSWER }],
  [/markdown/i, { text: texts.MARKDOWN_TEXT }],
  [/bonjour/i, { text: texts.FRENCH_TEXT }],
];

/** An attached image wins; otherwise the first matching trigger selects the script. */
export function selectScript(prompt: Prompt): Script {
  if (prompt.imageCount > 0) {
    const noun = prompt.imageCount === 1 ? 'image' : 'images';
    return { text: `I can see ${prompt.imageCount} ${noun}. A scripted model cannot say more.` };
  }
  const script = SCRIPTS.find(([trigger]) => trigger.test(prompt.text))?.[1];
  if (!script) return { text: texts.GREETING };
  return typeof script === 'function' ? script(prompt) : script;
}
