import { useEffect, useRef } from 'react';
import type { TextInputProps } from 'react-native';

interface CursorInsertion {
  inputProps: Pick<TextInputProps, 'value' | 'onChangeText' | 'onSelectionChange'>;
  /** Replaces the selection, or appends when the selection is unknown. */
  insertText: (insertedText: string) => void;
}

/** Follows a controlled field's selection, so that a button can type into it. */
export function useCursorInsertion(text: string, setText: (text: string) => void): CursorInsertion {
  const selection = useRef<{ start: number; end: number } | null>(null);
  const typedText = useRef(text);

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
    selection.current = { start: cursorIndex, end: cursorIndex };
    setTypedText(text.slice(0, start) + insertedText + text.slice(end));
  }

  return {
    inputProps: {
      value: text,
      onChangeText: setTypedText,
      onSelectionChange: ({ nativeEvent }) => (selection.current = nativeEvent.selection),
    },
    insertText,
  };
}
