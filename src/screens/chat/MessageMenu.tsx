import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { toPlainText } from '@/components/markdown/toPlainText';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { useToast } from '@/components/ui/Toast';
import { useReportError } from '@/hooks/useReportError';
import { useServices } from '@/hooks/useServices';
import type { TranscriptMessage } from '@/types/conversation';

import { useTranscriptActions } from './transcript/TranscriptActions';

/** On iOS only a text input can select part of its text; on Android a read-only input cannot. */
function SelectableText({ label, text }: { label: string; text: string }): ReactElement {
  return Platform.OS === 'ios' ? (
    <TextInput label={label} value={text} readOnly multiline scrollEnabled={false} />
  ) : (
    <Text selectable variant="message">
      {text}
    </Text>
  );
}

interface MessageMenuProps {
  /** Null while the menu is closed. */
  message: TranscriptMessage | null;
  onEdit: (message: TranscriptMessage) => void;
  onClose: () => void;
}

export function MessageMenu({ message, onEdit, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { adapters, artifacts } = useServices();
  const { regenerateReply, chooseModelForReply } = useTranscriptActions();
  const showToast = useToast();
  const reportError = useReportError();
  const [selectableText, setSelectableText] = useState<string | null>(null);

  function getTextActions({ role, text }: TranscriptMessage): MenuAction[] {
    const confirmCopy = (): void => showToast({ text: t('common:copied') });
    return [
      {
        label: t('common:copy'),
        icon: 'content-copy',
        onPress: () => adapters.device.copyText(text).then(confirmCopy, reportError),
      },
      {
        label: t('actions.selectText'),
        icon: 'text-fields',
        onPress: () => setSelectableText(role === 'user' ? text : toPlainText(text)),
      },
      {
        label: t('common:share'),
        icon: 'ios-share',
        onPress: () => adapters.sharing.shareText(text).catch(reportError),
      },
    ];
  }

  function getSaveActions(reply: TranscriptMessage): MenuAction[] {
    function saveReply(kind: 'pdf' | 'docx'): void {
      showToast({ text: t('actions.saving') });
      artifacts.saveReply(reply, kind).catch(reportError);
    }
    return [
      { label: t('actions.savePdf'), icon: 'picture-as-pdf', onPress: () => saveReply('pdf') },
      { label: t('actions.saveWord'), icon: 'description', onPress: () => saveReply('docx') },
    ];
  }

  function getActions(target: TranscriptMessage): MenuAction[] {
    if (target.role === 'user') {
      return [
        { label: t('actions.edit'), icon: 'edit', onPress: () => onEdit(target) },
        ...getTextActions(target),
      ];
    }
    const regenerateActions: MenuAction[] = [
      {
        label: t('actions.regenerate'),
        icon: 'refresh',
        onPress: () => regenerateReply(target.id),
      },
      {
        label: t('actions.regenerateWithModel'),
        icon: 'swap-horiz',
        onPress: () => chooseModelForReply(target.id),
      },
    ];
    if (target.text === '') return regenerateActions;
    return [...getTextActions(target), ...regenerateActions, ...getSaveActions(target)];
  }

  return (
    <>
      <ActionMenu
        isOpen={message !== null}
        title={t(message?.role === 'user' ? 'actions.yourMessage' : 'actions.reply')}
        actions={message ? getActions(message) : []}
        onClose={onClose}
      />
      <Sheet
        isOpen={selectableText !== null}
        title={t('actions.selectText')}
        onClose={() => setSelectableText(null)}
      >
        <SelectableText label={t('actions.selectText')} text={selectableText ?? ''} />
      </Sheet>
    </>
  );
}
