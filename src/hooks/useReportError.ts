import { useToast } from '@/components/ui/Toast';
import { toFailure } from '@/types/SatchelError';

import { useFormatters } from './useFormatters';

/** Returns a rejection handler that shows the error's text in a toast: `promise.catch(reportError)`. */
export function useReportError(): (error: unknown) => void {
  const showToast = useToast();
  const { translateFailure } = useFormatters();
  return (error) => showToast({ text: translateFailure(toFailure(error)), isError: true });
}
