import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { useColors } from '@/theme/ThemeScope';

interface SpinnerProps {
  label?: string;
  tone?: ColorRole;
  size?: 'small' | 'large';
}

export function Spinner({ label, tone = 'accent', size = 'small' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator aria-label={label ?? t('loading')} color={colors[tone]} size={size} />;
}
