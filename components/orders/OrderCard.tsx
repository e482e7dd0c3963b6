import { router } from 'expo-router';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { Text } from '@/components/common/Text';
import { TitleRow } from '@/components/common/TitleRow';
import { useRiskDescriber } from '@/hooks/follow-up/useRiskDescriber';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { describeDueDays, getStepName } from '@/lib/milestones';
import { formatMoney, formatPercent } from '@/lib/numbers';
import { getRiskLabel, type Risk } from '@/lib/risks';
import { spacing, type Tone } from '@/lib/tokens';
import { formatPieces, joinDetails } from '@/lib/units';
import type { OrderListItem } from '@/services/generated';

import { OrderStageTag } from './OrderStageTag';

interface OrderCardProps {
  order: OrderListItem;
  /** Lists the cause of each risk under the card's summary. */
  showsRiskCauses?: boolean;
}

const MAX_CAUSE_COUNT = 3;

export function OrderCard({ order, showsRiskCauses = false }: OrderCardProps) {
  const { t } = useTranslation();
  const isInProgress = order.stage === 'confirmed' || order.stage === 'in_production';
  const nextAction = describeNextAction(order);
  const status = describeStatus(order, isInProgress);
  return (
    <Card onPress={() => router.push(`/orders/${order.id}`)} style={styles.card}>
      <OrderCardHeading order={order} />
      {isInProgress && (
        <Row gap="md">
          <Column flex>
            <ProgressBar label={t('orderList.progress')} percent={Number(order.progressPct)} />
          </Column>
          <Text variant="caption" weight="semibold" tabular>
            {formatPercent(order.progressPct)}
          </Text>
        </Row>
      )}
      {nextAction ? (
        <Row>
          <Text variant="secondary" flex>
            {nextAction}
          </Text>
          {status && <StatusTag {...status} />}
        </Row>
      ) : null}
      {showsRiskCauses && <RiskCauses risks={order.risks} />}
    </Card>
  );
}

function OrderCardHeading({ order }: { order: OrderListItem }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const shipText = order.shippedDate
    ? t('orderList.shipped', { date: order.shippedDate })
    : t('orderList.ships', { date: order.dueDate });
  return (
    <Row gap="md" align="flex-start">
      <StyleThumbnail photoId={order.coverPhotoId} size={isNarrow ? 40 : 56} />
      <Column gap="none" flex>
        <TitleRow title={order.customerName} tag={<OrderStageTag stage={order.stage} />} />
        <Text variant="secondary">{joinDetails(order.orderNo, order.styleNo, formatPieces(order.totalQty))}</Text>
        <Row gap="none" justify="space-between" wrap style={styles.figures}>
          {order.totalAmount !== null && (
            <Text weight="semibold" tabular>
              {formatMoney(order.totalAmount, order.currency)}
            </Text>
          )}
          <Text variant="secondary">{shipText}</Text>
        </Row>
      </Column>
    </Row>
  );
}

function RiskCauses({ risks }: { risks: Risk[] }) {
  const { t } = useTranslation();
  const describeCause = useRiskDescriber();
  const causes = risks.slice(0, MAX_CAUSE_COUNT).map(describeCause);
  if (risks.length > MAX_CAUSE_COUNT) causes.push(t('risks.more', { count: risks.length - MAX_CAUSE_COUNT }));
  return (
    <>
      <Divider />
      <Text variant="secondary" color="danger">
        {causes.join('\n')}
      </Text>
    </>
  );
}

function describeNextAction({ nextStep, stage }: OrderListItem): string | null {
  if (nextStep) return t('orderList.nextStep', { name: getStepName(nextStep) });
  const hasHint = stage === 'draft' || stage === 'pending_approval' || stage === 'shipped';
  return hasHint ? t(`orderList.stageHints.${stage}`) : null;
}

function describeStatus(
  { risks, nextStep }: OrderListItem,
  isInProgress: boolean,
): { label: string; tone: Tone } | null {
  const [mainRisk] = risks;
  if (mainRisk) return { label: getRiskLabel(mainRisk, nextStep), tone: 'danger' };
  // A step that is due without moving the forecast needs attention, but is not a risk.
  if (nextStep && nextStep.dueInDays <= 0) return { ...describeDueDays(nextStep.dueInDays), tone: 'warning' };
  if (isInProgress) return { label: t('orderList.onTrack'), tone: 'success' };
  return nextStep && describeDueDays(nextStep.dueInDays);
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  figures: { columnGap: spacing.xs },
});
