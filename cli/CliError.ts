export const EXIT_CODES = {
  unexpected: 1,
  usage: 2,
  authentication: 3,
  limit: 4,
  network: 5,
  model: 6,
  file: 7,
  // 128 plus the number of SIGINT and of SIGPIPE, as shells report them.
  interrupted: 130,
  brokenPipe: 141,
} as const;

export type ErrorCategory = keyof typeof EXIT_CODES;

/** A failure whose `message` is written for the user. Its category selects the exit code. */
export class CliError extends Error {
  readonly category: ErrorCategory;

  constructor(category: ErrorCategory, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'CliError';
    this.category = category;
  }
}
