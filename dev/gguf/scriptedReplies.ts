export interface ScriptedReply {
  trigger: string;
  text: string;
  /** Repeats `text` instead of ending the reply. */
  isCyclic?: boolean;
}

export const SCRIPTED_MODEL_NAME = 'Scripted test model';
export const SCRIPTED_GREETING = 'Hello! This reply comes from the test model.';

const CSV_TOOL_CALL = String.raw`<tool_call>
{"name": "create_file", "arguments": {"kind": "csv", "fileName": "fruits.csv", "content": "fruit,price\napple,1.20\nbanana,0.50\ncherry,3.00"}}
</tool_call>`;

/** The trigger that occurs last in the prompt selects the reply. Index 0 is the default reply. */
export const SCRIPTED_REPLIES: ScriptedReply[] = [
  { trigger: '<|im_start|>user', text: SCRIPTED_GREETING },
  { trigger: '2+2', text: 'Two plus two equals four.' },
  { trigger: 'Make a CSV', text: CSV_TOOL_CALL },
  { trigger: 'Bonjour', text: 'Salut, voilà une réponse en français.' },
  { trigger: 'Never stop', text: 'again and again, ', isCyclic: true },
];
