import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { useAccount } from '@/hooks/useAccount';
import type { PartyBalanceList } from '@/services/generated';

import type { OwedKind } from './entry-kinds';
import { OverdueCaption } from './OverdueCaption';

/** The open and overdue totals of receivables or payables, in the base currency. */
export function OpenTotalCard({ kind, totals }: { kind: OwedKind; totals: PartyBalanceList }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  return (
    <Card>
      <HeadlineFigure
        label={t(`ledger.${kind}.total`)}
        value={totals.openBaseAmount}
        accessory={<OverdueCaption amount={totals.overdueBaseAmount} currency={baseCurrency} />}
      />
    </Card>
  );
}
