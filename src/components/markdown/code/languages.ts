export interface Language {
  label: string;
  /** The key of a Prism grammar. An unknown key leaves the code plain. */
  grammar: string;
}

/** Languages without a grammar of their own use the nearest one that the highlighter bundles. */
const LANGUAGES: (Language & { names: string[] })[] = [
  { label: 'TypeScript', grammar: 'typescript', names: ['typescript', 'ts'] },
  { label: 'JavaScript', grammar: 'javascript', names: ['javascript', 'js'] },
  { label: 'Python', grammar: 'python', names: ['python', 'py'] },
  { label: 'Shell', grammar: 'python', names: ['bash', 'sh', 'shell', 'zsh'] },
  { label: 'Ruby', grammar: 'python', names: ['ruby', 'rb'] },
  { label: 'C++', grammar: 'cpp', names: ['cpp', 'c++'] },
  { label: 'C#', grammar: 'cpp', names: ['csharp', 'cs', 'c#'] },
  { label: 'Java', grammar: 'cpp', names: ['java'] },
  { label: 'PHP', grammar: 'clike', names: ['php'] },
  { label: 'Go', grammar: 'go', names: ['go', 'golang'] },
  { label: 'Rust', grammar: 'rust', names: ['rust', 'rs'] },
  { label: 'Kotlin', grammar: 'kotlin', names: ['kotlin', 'kt'] },
  { label: 'Markdown', grammar: 'markdown', names: ['markdown', 'md'] },
  { label: 'Text', grammar: 'plain', names: ['text', 'txt', 'plaintext'] },
];
const MAX_ACRONYM_LENGTH = 4;

/** Returns the language that a fence's info string names, or null if it names none. */
export function getLanguage(info: string): Language | null {
  const [name] = info.trim().toLowerCase().split(/\s/);
  if (!name) return null;
  const label =
    name.length <= MAX_ACRONYM_LENGTH
      ? name.toUpperCase()
      : name.charAt(0).toUpperCase() + name.slice(1);
  return LANGUAGES.find(({ names }) => names.includes(name)) ?? { label, grammar: name };
}
