import type { i18n } from 'i18next';

import { translateFailure } from '@/i18n/errorMessages';

import type { BlockReason } from '../chat/ChatService';
import { getLanguageName } from './voices';
import type { Notice } from './VoiceService';

function describeBlock(i18n: i18n, locale: string, reason: BlockReason): string {
  const t = i18n.getFixedT(locale, 'voice');
  if (reason.type === 'failure')
    return translateFailure(i18n.getFixedT(locale), locale, reason.failure);
  if (reason.type === 'unavailable' && reason.reason === 'needs_tokens')
    return t('blocked.needsTokens');
  if (reason.type === 'unavailable' && reason.reason === 'offline') return t('blocked.offline');
  if (reason.type === 'unavailable' || reason.type === 'noModel') return t('blocked.unavailable');
  return t('blocked.confirmation');
}

/** Returns the one-sentence form of a notice in `locale`. `language` is the recognition language. */
export function describeNotice(
  i18n: i18n,
  locale: string,
  notice: Notice,
  language: string,
): string {
  const t = i18n.getFixedT(locale, 'voice');
  switch (notice.type) {
    case 'microphoneDenied':
      return t('microphone.title');
    case 'languageMissing':
      return t('languageMissing.title', { language: getLanguageName(language) });
    case 'blocked':
      return describeBlock(i18n, locale, notice.reason);
    case 'failure':
      return translateFailure(i18n.getFixedT(locale), locale, notice.failure);
  }
}
