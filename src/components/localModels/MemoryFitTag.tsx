import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/Tag';
import type { MemoryFit } from '@/services/models/getMemoryFit';
import type { Tone } from '@/theme/colors';

const FIT_TONES: Record<MemoryFit['level'], Tone> = {
  fits: 'success',
  tight: 'warning',
  tooLarge: 'danger',
};

export function MemoryFitTag({ fit }: { fit: MemoryFit | null }): ReactElement | null {
  const { t } = useTranslation('models');
  return fit && <Tag label={t(`fit.${fit.level}`)} tone={FIT_TONES[fit.level]} />;
}
