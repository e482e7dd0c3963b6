import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { MetricRow } from '@/components/common/Metrics';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { calculateSharePct, getLossColor } from '@/lib/figures';
import { formatAmount, formatPercent } from '@/lib/numbers';
import { formatPieces } from '@/lib/units';
import type { CostSheetRead } from '@/services/generated';

const COST_PARTS = [
  { name: 'material', field: 'materialCost', color: 'brand' },
  { name: 'labour', field: 'labourCost', color: 'accent' },
  { name: 'other', field: 'otherCost', color: 'info' },
] as const;

/** The totals of a cost sheet, as the content of a card. */
export function CostBreakdown({ sheet }: { sheet: CostSheetRead }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { baseCurrency } = useAccount().company;
  const isOnOrderedQty = sheet.isProvisional || sheet.stage === 'cancelled';
  const basis = t(isOnOrderedQty ? 'costs.orderedBasis' : 'costs.shippedBasis', {
    pieces: formatPieces(sheet.costedQty),
  });
  return (
    <>
      <Column gap="none">
        <HeadlineFigure
          label={t('costs.unitCost')}
          value={sheet.unitCost}
          accessory={sheet.isProvisional && <StatusTag tone="brand" label={t('costs.provisional')} />}
        />
        <Text variant="caption">{basis}</Text>
      </Column>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.divider }]}>
        {COST_PARTS.map(({ field, color }) => (
          <View
            key={field}
            style={{
              flex: calculateSharePct(sheet[field], sheet.totalCost).toNumber(),
              backgroundColor: colors[color],
            }}
          />
        ))}
      </View>
      <Column gap="sm">
        {COST_PARTS.map(({ name, field, color }) => (
          <Row key={field}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <Text color="secondary" flex>
              {t(`costs.${name}`)}
            </Text>
            <Text weight="medium" tabular>
              {formatAmount(sheet[field], baseCurrency)}
            </Text>
          </Row>
        ))}
        <TotalRow label={t('costs.totalCost')} amount={formatAmount(sheet.totalCost, baseCurrency)} />
        {!Big(sheet.writtenOffAmount).eq(0) && (
          <TotalRow label={t('costs.writeOffs')} amount={formatAmount(sheet.writtenOffAmount, baseCurrency)} />
        )}
      </Column>
      <Divider />
      <MetricRow
        metrics={[
          { label: t('costs.revenue'), value: formatAmount(sheet.revenue, baseCurrency) },
          {
            label: t('costs.profit'),
            value: formatAmount(sheet.profit, baseCurrency),
            color: getLossColor(sheet.profit),
          },
          {
            label: t('costs.margin'),
            value: sheet.marginPct === null ? '–' : formatPercent(sheet.marginPct),
            color: getLossColor(sheet.profit),
          },
        ]}
      />
    </>
  );
}

function TotalRow({ label, amount }: { label: string; amount: string }) {
  return (
    <Row>
      <Text weight="semibold" flex>
        {label}
      </Text>
      <Text weight="semibold" tabular>
        {amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4, flexDirection: 'row', overflow: 'hidden' },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
