import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span } from 'react-native';

import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import { useColors } from '@/theme/ThemeScope';
import { FONT_FAMILIES } from '@/theme/typography';

const WEB_URL_PATTERN = /^https?:\/\//i;

export const CodeSpan = memo(function CodeSpan({ code }: { code: string }): ReactElement {
  const backgroundColor = useColors().inset;
  return (
    <Span style={{ fontFamily: FONT_FAMILIES.monospace, fontSize: 14, backgroundColor }}>
      {code}
    </Span>
  );
});

export function CursorSpan(): ReactElement {
  return (
    <Span aria-hidden style={{ color: useColors().accent, fontSize: 13 }}>
      {' ●'}
    </Span>
  );
}

/** A model's output is untrusted, so any other scheme than http(s) is shown as plain text. */
export function LinkSpan({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const { device } = useServices().adapters;
  const reportError = useReportError();
  const color = useColors().accent;
  if (!WEB_URL_PATTERN.test(url)) return children;
  return (
    <Span
      role="link"
      onPress={() => device.openUrl(url).catch(reportError)}
      style={{ color, textDecorationLine: 'underline' }}
    >
      {children}
    </Span>
  );
}

/** Loading an image would send its URL, which a prompt can fill with chat text, to any host. */
export function ImageSpan({
  url,
  description,
}: {
  url: string;
  description: string;
}): ReactElement {
  const { t } = useTranslation('chat');
  const label = description ? t('markdown.describedImage', { description }) : t('markdown.image');
  return <LinkSpan url={url}>{label}</LinkSpan>;
}
