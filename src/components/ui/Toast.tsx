import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';

const CONFIRMATION_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

interface ToastMessage {
  text: string;
  isError?: boolean;
}

const ToastContext = createContext<((message: ToastMessage) => void) | null>(null);

/** Returns the function that shows a short message. An open sheet or dialog covers it. */
export function useToast(): (message: ToastMessage) => void {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = message.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <View
          className="pointer-events-none absolute inset-x-4 items-center"
          style={{ top: top + 8 }}
        >
          <View
            role="status"
            className="max-w-md flex-row items-center gap-2.5 rounded-card bg-ink px-4 py-3"
          >
            <Icon
              name={message.isError ? 'error-outline' : 'check-circle'}
              size={20}
              tone="canvas"
            />
            <Text weight="medium" tone="canvas" className="shrink">
              {message.text}
            </Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}
