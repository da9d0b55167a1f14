import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput as NativeTextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { TextInput } from '@/components/ui/TextInput';
import { useFontScale } from '@/hooks/useFontScale';
import { useIsTablet } from '@/hooks/useIsTablet';
import { getPromptedMediaKind } from '@/services/models/getPromptedMediaKind';
import type { Model } from '@/types/model';

import { DraftAccessories } from './DraftAccessories';
import { useCursorInsertion } from './useCursorInsertion';
import type { Draft } from './useDraft';

const LINE_HEIGHT = 22;
const MAX_LINE_COUNT = 6;
const BUTTON_SIZE = 44;
/** Large text or a low window lowers the line limit, so that the keyboard leaves room to read. */
const MAX_WINDOW_SHARE = 0.25;
/** With a hardware keyboard, a tablet shows at most a shortcut bar, which is lower than this. */
const MIN_SOFT_KEYBOARD_HEIGHT = 120;

interface ComposerProps {
  inputRef: RefObject<NativeTextInput | null>;
  draft: Draft;
  model: Model | undefined;
  isReplying: boolean;
  isSubmitting: boolean;
  onSend: () => void;
  onStop: () => void;
  onStartVoice: () => void;
}

export function Composer(props: ComposerProps): ReactElement {
  const { inputRef, draft, model, isReplying, isSubmitting, onSend, onStop, onStartVoice } = props;
  const { t } = useTranslation('chat');
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasSoftKeyboard = useKeyboardState((state) => state.height >= MIN_SOFT_KEYBOARD_HEIGHT);
  const sendsOnEnter = useIsTablet() && !hasSoftKeyboard;
  const { inputProps, insertText } = useCursorInsertion(draft.text, draft.setText);
  const mediaKind = getPromptedMediaKind(model);
  const canAttach = !mediaKind && !draft.isEditing;
  const hasContent = draft.text.trim() !== '' || draft.attachments.length > 0;
  const canSend = hasContent && !isReplying && !isSubmitting && draft.readingFileName === null;
  const maxTextHeight = Math.min(
    MAX_LINE_COUNT * LINE_HEIGHT * fontScale,
    height * MAX_WINDOW_SHARE,
  );
  // Centres the last line on the buttons at every font scale.
  const verticalPadding = (BUTTON_SIZE - LINE_HEIGHT * fontScale) / 2;

  // React Native reports no modifier keys to a text field, so Shift+Enter cannot do this.
  function insertLineBreak(): void {
    insertText('\n');
    inputRef.current?.focus();
  }

  function getMainButton(): IconButtonProps {
    if (isReplying) return { icon: 'stop', label: t('composer.stop'), onPress: onStop };
    if (!hasContent && !draft.isEditing) {
      return { icon: 'mic', label: t('composer.voice'), onPress: onStartVoice };
    }
    return {
      icon: 'arrow-upward',
      label: t('composer.send'),
      onPress: onSend,
      isDisabled: !canSend,
    };
  }

  return (
    <View className="rounded-[27px] border border-border bg-surface">
      <DraftAccessories draft={draft} />
      <View className="flex-row items-end p-1">
        {canAttach && (
          <IconButton
            icon="attach-file"
            tone="secondary"
            label={t('composer.attachDocument')}
            isDisabled={draft.readingFileName !== null}
            onPress={draft.attachDocument}
          />
        )}
        {canAttach && model?.capabilities.includes('vision') && (
          <IconButton
            icon="add-photo-alternate"
            tone="secondary"
            label={t('composer.attachImage')}
            onPress={draft.attachImage}
          />
        )}
        <TextInput
          ref={inputRef}
          label={t('composer.label')}
          placeholder={t(`composer.placeholder.${mediaKind ?? 'text'}`)}
          {...inputProps}
          multiline
          submitBehavior={sendsOnEnter ? 'submit' : 'newline'}
          blurOnSubmit={sendsOnEnter}
          onSubmitEditing={() => sendsOnEnter && canSend && onSend()}
          className="min-w-0 flex-1"
          style={{
            lineHeight: LINE_HEIGHT,
            maxHeight: maxTextHeight + 2 * verticalPadding,
            paddingTop: verticalPadding,
            paddingBottom: verticalPadding,
            paddingLeft: canAttach ? 2 : 14,
            paddingRight: 6,
          }}
        />
        {sendsOnEnter && draft.text !== '' && (
          <IconButton
            icon="keyboard-return"
            tone="secondary"
            label={t('composer.newLine')}
            onPress={insertLineBreak}
          />
        )}
        {isSubmitting && !isReplying ? (
          <View className="m-0.5 size-10 items-center justify-center rounded-full bg-primary">
            <Spinner tone="on-primary" label={t('composer.sending')} />
          </View>
        ) : (
          <IconButton variant="primary" {...getMainButton()} />
        )}
      </View>
    </View>
  );
}
