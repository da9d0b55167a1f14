import { Command } from 'commander';

import { version } from '../package.json';

export interface ProgramOptions {
  json?: boolean;
  model?: string;
  outputDirectory?: string;
}

const ENVIRONMENT_HELP = `
Environment:
  SATCHEL_SERVER_URL  overrides the saved server address
  SATCHEL_TOKEN       overrides the saved device token
  CHROMIUM_PATH       the browser that prints PDF files

Examples:
  satchel ask "What is a closure?"
  git diff | satchel ask "Review this change"
  satchel ask -o reports "A spreadsheet of a monthly budget"`;

/** Each command's module loads on first use, which keeps the start-up short. */
export function createProgram(): Command {
  const program = new Command('satchel')
    .description('Chat with your Satchel models and get real files, from the terminal.')
    .version(version)
    .option('-m, --model <model>', 'the id or name of the model (default: the first hosted one)')
    .option('-o, --output-directory <path>', 'where files are saved (default: the current one)')
    .option('--json', 'print the result as one JSON document')
    .configureHelp({ showGlobalOptions: true })
    .addHelpText('after', ENVIRONMENT_HELP)
    .exitOverride();
  const getOptions = (): ProgramOptions => program.opts();

  program
    .command('login')
    .description('pair this computer with your account')
    .argument('<code>', 'the pairing code from Settings > Devices & CLI')
    .option('--server <url>', 'the address of your Satchel server')
    .option('--label <label>', 'the name that the app shows (default: the host name)')
    .action(async (code: string, options: { server?: string; label?: string }) => {
      const { runLogin } = await import('./commands/login');
      await runLogin(code, { ...getOptions(), ...options });
    });
  program
    .command('logout')
    .description('revoke the saved token and delete it')
    .action(async () => (await import('./commands/logout')).runLogout(getOptions()));
  program
    .command('models')
    .description('list the models that you can use here')
    .action(async () => (await import('./commands/models')).runModels(getOptions()));
  program
    .command('usage')
    .description('show your plan and remaining tokens')
    .action(async () => (await import('./commands/usage')).runUsage(getOptions()));
  program
    .command('ask')
    .description('ask one question; piped input is added to the prompt')
    .argument('[prompt...]')
    .action(async (words: string[]) => {
      const { runAsk } = await import('./commands/ask');
      await runAsk(words.join(' '), getOptions());
    });
  program
    .command('chat')
    .description('start an interactive conversation')
    .action(async () => (await import('./commands/chat')).runChat(getOptions()));
  return program;
}
