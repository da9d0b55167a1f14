import { useFormatters } from '@/hooks/useFormatters';

const MINOR_UNITS_PER_UNIT = 100;

export function usePriceFormatter(): (amountMinor: number, currency: string) => string {
  const { formatMoney } = useFormatters();
  return (amountMinor, currency) => formatMoney(amountMinor / MINOR_UNITS_PER_UNIT, currency);
}
