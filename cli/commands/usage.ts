import { readResponse } from '@/api/readResponse';
import { formatDate, formatNumber } from '@/i18n/format';

import type { ProgramOptions } from '../createProgram';
import { createClient, loadCredentials } from '../credentials';
import { MESSAGE_LOCALE, writeJson, writeTable } from '../terminal';

function formatTokens(tokenCount: number): string {
  return formatNumber(tokenCount, MESSAGE_LOCALE);
}

export async function runUsage(options: ProgramOptions): Promise<void> {
  const { serverUrl, token } = await loadCredentials();
  const account = await readResponse(createClient(serverUrl, token).GET('/account'));
  if (options.json) {
    writeJson({ account });
    return;
  }
  const { allowanceUsedTokens, allowanceTokens } = account;
  writeTable([
    ['Account', account.email],
    ['Plan', `${account.plan}, ${account.billingPeriod}`],
    ['Allowance', `${formatTokens(allowanceUsedTokens)} of ${formatTokens(allowanceTokens)} used`],
    ['Resets', formatDate(Date.parse(account.periodEnd), MESSAGE_LOCALE)],
    ['Prepaid', `${formatTokens(account.prepaidTokens)} tokens`],
    ['Remaining', `${formatTokens(account.remainingTokens)} tokens`],
  ]);
}
