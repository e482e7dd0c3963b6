import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { ChipBar } from '@/components/common/Chip';
import { DateRangeChip } from '@/components/common/DateRangeChip';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { DetailRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { FigureGrid } from '@/components/stock/FigureGrid';
import { MaterialKindChips } from '@/components/stock/MaterialKindChips';
import { mapItems } from '@/hooks/list-queries';
import { useStockReport } from '@/hooks/stock/useStock';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useSearch } from '@/hooks/useSearch';
import { type DateRange, formatDateRange, getPresetRange } from '@/lib/date-ranges';
import { formatAmount, formatNumber } from '@/lib/numbers';
import { spacing } from '@/lib/tokens';
import { formatUnit, joinDetails } from '@/lib/units';
import type { MaterialKind, PeriodFigures, StockReportLine } from '@/services/generated';

const FIGURE_NAMES = ['opening', 'inbound', 'outbound', 'closing'] as const;
const MEASURES = ['qty', 'value'] as const;
type Measure = (typeof MEASURES)[number];

export default function StockReportScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const [range, setRange] = useState(getPresetRange('thisMonth', useToday()));
  const [kind, setKind] = useState<MaterialKind | null>(null);
  const [measure, setMeasure] = useState<Measure>('qty');
  const query = useStockReport({ ...range, search: search.term, kind: kind ?? undefined });

  function clearFilters(): void {
    search.setText('');
    setKind(null);
  }

  return (
    <Screen
      title={t('stock.report.title')}
      header={
        <>
          <SearchField search={search} placeholder={t('stock.searchPlaceholder')} />
          <ChipBar>
            <DateRangeChip value={range} onChange={setRange} />
            <MaterialKindChips value={kind} onChange={setKind} />
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={mapItems(query, (line) => ({ ...line, id: line.material.id }))}
        layout="rows"
        header={
          query.firstPage?.items.length ? (
            <>
              <TotalCard range={range} totals={query.firstPage.totalValue} />
              <SegmentedControl
                options={MEASURES.map((value) => ({ value, label: t(`stock.${value}`) }))}
                value={measure}
                onChange={setMeasure}
              />
            </>
          ) : null
        }
        renderItem={(line) => <ReportRow line={line} measure={measure} />}
        empty={{
          icon: 'chart-box-outline',
          title: t('stock.report.emptyTitle'),
          message: t('stock.report.emptyMessage'),
        }}
        onClearFilters={(search.term !== '' || kind !== null) && clearFilters}
      />
    </Screen>
  );
}

function TotalCard({ range, totals }: { range: DateRange; totals: PeriodFigures }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  return (
    <Card>
      <HeadlineFigure
        label={t('stock.report.closingValue', { range: formatDateRange(range) })}
        value={totals.closing}
      />
      {FIGURE_NAMES.filter((name) => name !== 'closing').map((name) => (
        <DetailRow key={name} label={t(`stock.report.${name}`)} value={formatAmount(totals[name], baseCurrency)} />
      ))}
    </Card>
  );
}

function ReportRow({ line, measure }: { line: StockReportLine; measure: Measure }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const { id, name, code, unit } = line.material;
  const formatFigure = (value: string) => (measure === 'qty' ? formatNumber(value) : formatAmount(value, baseCurrency));
  return (
    <Touchable onPress={() => router.push(`/stock/${id}`)} style={styles.row}>
      <Row>
        <Text weight="semibold" flex>
          {name}
        </Text>
        <Text variant="caption">{joinDetails(code, measure === 'qty' ? formatUnit(unit) : baseCurrency)}</Text>
      </Row>
      <FigureGrid
        figures={FIGURE_NAMES.map((figureName) => ({
          label: t(`stock.report.${figureName}`),
          value: formatFigure(line[measure][figureName]),
        }))}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md, gap: spacing.sm } });
