import { EXIT_CODES } from './CliError';
import { createProgram } from './createProgram';
import { reportError } from './reportError';

/** A reader that has gone, as in `satchel ask … | head -1`, ends the command without a stack trace. */
function exitOnClosedOutput(error: NodeJS.ErrnoException): void {
  if (error.code !== 'EPIPE') throw error;
  process.exit(EXIT_CODES.brokenPipe);
}

async function runProgram(): Promise<void> {
  const program = createProgram();
  try {
    await program.parseAsync();
  } catch (error) {
    process.exitCode = await reportError(error, program.opts());
  }
}

process.stdout.on('error', exitOnClosedOutput);
void runProgram();
