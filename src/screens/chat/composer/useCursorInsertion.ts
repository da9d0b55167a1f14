import { useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

interface Selection {
  start: number;
  end: number;
}

interface CursorInsertion {
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  /** Replaces the selection, or appends when the selection is unknown. */
  insertText: (insertedText: string) => void;
}

/** Follows a controlled field's selection, so that a button can type into it. */
export function useCursorInsertion(text: string, setText: (text: string) => void): CursorInsertion {
  const selection = useRef<Selection | null>(null);
  const typedText = useRef(text);
  // The selection is controlled only from an insertion until the next change of text or selection.
  const [insertion, setInsertion] = useState<{ text: string; cursor: Selection } | null>(null);

  // iOS reports no selection change for text that comes from JavaScript, such as a starter prompt.
  useEffect(() => {
    if (text !== typedText.current) selection.current = null;
  }, [text]);

  function setTypedText(value: string): void {
    typedText.current = value;
    setText(value);
  }

  function insertText(insertedText: string): void {
    const { start, end } = selection.current ?? { start: text.length, end: text.length };
    const cursorIndex = start + insertedText.length;
    const cursor = { start: cursorIndex, end: cursorIndex };
    const newText = text.slice(0, start) + insertedText + text.slice(end);
    selection.current = cursor;
    setInsertion({ text: newText, cursor });
    setTypedText(newText);
  }

  return {
    inputProps: {
      value: text,
      selection: insertion?.text === text ? insertion.cursor : undefined,
      onChangeText: setTypedText,
      onSelectionChange({ nativeEvent }) {
        selection.current = nativeEvent.selection;
        setInsertion(null);
      },
    },
    insertText,
  };
}
