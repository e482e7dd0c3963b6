import { useQuery } from '@tanstack/react-query';

import { formatDecimalInput } from '@/lib/numbers';
import { getExchangeRatesOptions } from '@/services/generated/@tanstack/react-query.gen';

/** Returns a lookup of the last rate used for a currency, as field text; `''` if there is none. */
export function useLastExchangeRate(): (currency: string) => string {
  const { data: rates } = useQuery(getExchangeRatesOptions());
  return (currency) => formatDecimalInput(rates?.[currency]);
}
