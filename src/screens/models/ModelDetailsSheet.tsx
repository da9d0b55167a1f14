import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailureBanner } from '@/components/forms/FailureBanner';
import { ModelLoadWarning } from '@/components/modelPicker/ModelLoadWarning';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLocalModel } from '@/hooks/useLocalModel';
import { useModel } from '@/hooks/useModel';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useServices } from '@/hooks/useServices';
import type { Model } from '@/types/model';

import { DeleteFileDialog } from './DeleteFileDialog';
import { MemorySettings } from './MemorySettings';
import { ModelFacts } from './ModelFacts';
import { ProjectorRow } from './ProjectorRow';

interface ModelDetailsSheetProps {
  /** Null closes the sheet. */
  modelId: string | null;
  onClose: () => void;
}

export function ModelDetailsSheet({ modelId, onClose }: ModelDetailsSheetProps): ReactElement {
  const { t } = useTranslation('models');
  const { conversations } = useServices();
  const openChat = useOpenChat();
  const model = useModel(modelId);
  const record = useLocalModel(modelId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const newChat = useAsyncAction(async (chatModel: Model) => {
    const conversation = await conversations.createConversation();
    await conversations.setModel(conversation.id, chatModel);
    onClose();
    openChat(conversation.id);
  });

  return (
    <>
      <Sheet
        isOpen={model !== undefined && !isConfirmingDelete}
        title={model?.name ?? ''}
        onClose={onClose}
      >
        {model && record?.metadata && (
          <View className="gap-3">
            <ModelLoadWarning modelId={model.id} />
            <ModelFacts model={model} metadata={record.metadata} />
            <MemorySettings model={model} />
            <Card>
              <ProjectorRow model={record} />
            </Card>
            <FailureBanner failure={newChat.failure} />
            <View className="flex-row flex-wrap-reverse gap-2">
              <Button
                variant="destructiveTinted"
                icon="delete-outline"
                label={t('details.delete')}
                onPress={() => setIsConfirmingDelete(true)}
                className="max-w-full grow"
              />
              <Button
                icon="add"
                label={t('details.newChat')}
                isLoading={newChat.isPending}
                onPress={() => void newChat.runAction(model)}
                className="max-w-full grow"
              />
            </View>
          </View>
        )}
      </Sheet>
      <DeleteFileDialog
        isOpen={isConfirmingDelete}
        modelId={modelId ?? ''}
        fileRole="weights"
        name={model?.name ?? ''}
        bytes={model?.fileSize ?? 0}
        onDelete={onClose}
        onClose={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}
