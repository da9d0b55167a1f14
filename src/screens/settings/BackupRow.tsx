import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { Banner } from '@/components/ui/Banner';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useServices } from '@/hooks/useServices';
import type { Failure } from '@/types/SatchelError';

import { SettingsRow } from './SettingsRow';

const ICONS = { export: 'file-download', import: 'file-upload' } as const;

interface BackupRowProps {
  type: 'export' | 'import';
  /** The outcome of this row's last operation. */
  resultText: string | null;
  failure: Failure | null;
  onPress: () => void;
}

/** Neither row is a control while an export or an import runs. */
export function BackupRow({ type, resultText, failure, onPress }: BackupRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const operation = useStore(useServices().backup.store, (state) => state.operation);
  const progress = operation?.type === type ? operation.progress : null;
  const progressText = t(`${type}.progress`, { percent: Math.round((progress ?? 0) * 100) });

  return (
    <View>
      <SettingsRow
        icon={ICONS[type]}
        tone="neutral"
        title={t(`${type}.action`)}
        subtitle={progress === null ? undefined : progressText}
        onPress={operation ? undefined : onPress}
      />
      {progress !== null && (
        <View className="px-3.5 pb-3.5">
          <ProgressBar label={t(`${type}.action`)} progress={progress} />
        </View>
      )}
      {resultText ? (
        <Banner tone="success" icon="check-circle" text={resultText} className="mx-3.5 mb-3.5" />
      ) : null}
      <FailureBanner failure={failure} className="mx-3.5 mb-3.5" />
    </View>
  );
}
