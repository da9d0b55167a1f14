import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { FormField } from '@/components/forms/FormField';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Sheet } from '@/components/ui/Sheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import {
  MAX_NAME_CHARACTER_COUNT,
  MAX_PROMPT_CHARACTER_COUNT,
  presetInputSchema,
  type PresetInput,
} from '@/services/chat/PresetService';

/** `id` is null for a preset that has not been saved yet. */
export type EditedPreset = PresetInput & { id: string | null };

interface PresetEditorProps {
  /** Null closes the editor. */
  preset: EditedPreset | null;
  onClose: () => void;
}

export function PresetEditor({ preset, onClose }: PresetEditorProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { presets } = useServices();
  const { formatNumber } = useFormatters();
  const [openDialog, setOpenDialog] = useState<'discard' | 'delete' | null>(null);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(presetInputSchema),
    defaultValues: { name: '', systemPrompt: '' },
  });
  const { isDirty } = formState;
  const presetId = preset?.id ?? null;

  useEffect(() => {
    if (preset) reset({ name: preset.name, systemPrompt: preset.systemPrompt });
  }, [preset, reset]);

  const change = useAsyncAction(async (applyChange: () => Promise<unknown>) => {
    await applyChange().finally(() => setOpenDialog(null));
    onClose();
  });
  const submitForm = handleSubmit((input) =>
    change.runAction(() =>
      presetId ? presets.updatePreset(presetId, input) : presets.createPreset(input),
    ),
  );

  function closeEditor(): void {
    setOpenDialog(null);
    change.clearFailure();
    onClose();
  }

  return (
    <>
      {/* iOS can leave a modal on screen when it closes together with one above it, so they alternate. */}
      <Sheet
        isOpen={preset !== null && openDialog === null}
        title={t(presetId ? 'presets.edit' : 'presets.new')}
        onClose={() => (isDirty ? setOpenDialog('discard') : closeEditor())}
      >
        <View className="gap-3">
          <FormField
            control={control}
            name="name"
            label={t('presets.name')}
            placeholder={t('presets.namePlaceholder')}
            invalidText={t('presets.nameError', { maxLength: MAX_NAME_CHARACTER_COUNT })}
            autoCapitalize="sentences"
          />
          <FormField
            control={control}
            name="systemPrompt"
            label={t('presets.instructions')}
            placeholder={t('presets.instructionsPlaceholder')}
            invalidText={t('presets.instructionsError', {
              maxLength: formatNumber(MAX_PROMPT_CHARACTER_COUNT),
            })}
            autoCapitalize="sentences"
            autoCorrect
            multiline
            style={{ maxHeight: 220 }}
          />
          <FailureBanner failure={change.failure} />
          <Button
            label={t('common:save')}
            isLoading={change.isPending}
            onPress={() => submitForm()}
          />
          {presetId && (
            <Button
              variant="destructiveTinted"
              label={t('presets.delete')}
              onPress={() => setOpenDialog('delete')}
            />
          )}
        </View>
      </Sheet>
      <Dialog
        isOpen={openDialog === 'discard'}
        title={t('presets.discardTitle')}
        message={t('presets.discardBody')}
        action={{ label: t('presets.discard'), variant: 'destructive', onPress: closeEditor }}
        onClose={() => setOpenDialog(null)}
      />
      <Dialog
        isOpen={openDialog === 'delete'}
        title={t('presets.deleteTitle', { name: preset?.name })}
        message={t('presets.deleteBody')}
        action={{
          label: t('common:delete'),
          variant: 'destructive',
          onPress: () => presetId && change.runAction(() => presets.deletePreset(presetId)),
        }}
        onClose={() => setOpenDialog(null)}
      />
    </>
  );
}
