import Big, { type BigSource } from 'big.js';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/common/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { formatMoney } from '@/lib/numbers';

/** Renders nothing when there is no exchange difference. */
export function ExchangeGainRow({ gain }: { gain: BigSource }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  if (Big(gain).eq(0)) return null;
  return (
    <DetailRow
      label={t(Big(gain).lt(0) ? 'ledger.exchangeLoss' : 'ledger.exchangeGain')}
      value={formatMoney(Big(gain).abs(), baseCurrency)}
    />
  );
}
