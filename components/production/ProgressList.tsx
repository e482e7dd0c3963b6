import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { Card, CardLink, SectionLabel } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { type OutputFilter, useProductionProgress } from '@/hooks/production/useProduction';
import { type DateRange, formatDateRange } from '@/lib/date-ranges';
import { formatDate } from '@/lib/dates';
import { formatNumber, formatPercent } from '@/lib/numbers';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { ProgressGrouping, ProgressItem } from '@/services/generated';

import { DailyOutputCard } from './DailyOutputCard';
import { OrderRow } from './OrderRow';
import { ProcessBars } from './ProcessBars';

interface ProgressListProps {
  groupBy: ProgressGrouping;
  filter: OutputFilter;
  range: DateRange | null;
  onClearFilters: (() => void) | false;
  onShowRecords: (item: ProgressItem) => void;
}

export function ProgressList({ groupBy, filter, range, onClearFilters, onShowRecords }: ProgressListProps) {
  const { t } = useTranslation();
  const query = useProductionProgress(groupBy, { ...filter, ...range });
  const undatedLabel = t(filter.orderId ? 'production.outputToDate' : 'production.outputOnCurrentOrders');
  const hasOutput = query.data?.some((item) => item.outputQty > 0);
  return (
    <PagedList
      query={query}
      header={
        <>
          <PendingRecords operations={['createProductionRecord']} referencedId={filter.orderId ?? undefined} />
          {hasOutput && (
            <>
              <DailyOutputCard filter={filter} range={range} />
              <SectionLabel
                label={range ? t('production.outputIn', { range: formatDateRange(range) }) : undatedLabel}
              />
            </>
          )}
        </>
      }
      renderItem={(item) => <ProgressCard item={item} groupBy={groupBy} onShowRecords={() => onShowRecords(item)} />}
      empty={{
        icon: 'factory',
        title: t(groupBy === 'order' ? 'production.noOrdersTitle' : 'production.noOutput'),
        message: t(groupBy === 'order' ? 'production.noOrdersMessage' : 'production.noOutputMessage'),
      }}
      onClearFilters={onClearFilters}
    />
  );
}

interface ProgressCardProps {
  item: ProgressItem;
  groupBy: ProgressGrouping;
  onShowRecords: () => void;
}

function ProgressCard({ item, groupBy, onShowRecords }: ProgressCardProps) {
  const { t } = useTranslation();
  const { order, processes } = item;
  // A cutting room or a sewing line never finishes a piece, so its headline is its output rather than 0%.
  const hasProgress = order !== null || item.finishedQty > 0;
  const headline = (
    <Column gap="none" align="flex-end">
      <Text variant="header" tabular>
        {hasProgress ? formatPercent(item.progressPct) : formatNumber(item.outputQty)}
      </Text>
      <Text variant="caption">{t(hasProgress ? 'production.finished' : 'production.pieces')}</Text>
    </Column>
  );
  return (
    <Card style={styles.card}>
      {order ? (
        <OrderRow order={order} trailing={headline} />
      ) : (
        <ListRow
          leading={groupBy === 'worker' ? <Avatar name={item.name} /> : <IconTile name="factory" />}
          title={item.name}
          subtitle={item.workshopName ?? t('production.ofOrderedQty', { qty: item.orderQty })}
          trailing={headline}
          hasChevron={false}
          onPress={onShowRecords}
        />
      )}
      <Column>
        {processes.length > 0 && <ProcessBars processes={processes} />}
        {order && (
          <Row>
            <Text variant="caption" flex>
              {joinDetails(
                t('stock.shipsOn', { date: formatDate(order.shipDate) }),
                processes.length === 0 && t('production.noOutput'),
              )}
            </Text>
            {processes.length > 0 && <CardLink label={t('production.views.records')} onPress={onShowRecords} />}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.xs, gap: 0 } });
