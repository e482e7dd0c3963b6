import Big, { type BigSource } from 'big.js';
import { t } from 'i18next';

import { DetailRow } from '@/components/common/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { formatMoney } from '@/lib/numbers';

export function getExchangeGainLabel(gain: BigSource): string {
  return t(Big(gain).lt(0) ? 'ledger.exchangeLoss' : 'ledger.exchangeGain');
}

/** Renders nothing when there is no exchange difference. */
export function ExchangeGainRow({ gain }: { gain: BigSource }) {
  const { baseCurrency } = useAccount().company;
  if (Big(gain).eq(0)) return null;
  return <DetailRow label={getExchangeGainLabel(gain)} value={formatMoney(Big(gain).abs(), baseCurrency)} />;
}
