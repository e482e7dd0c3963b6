import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionList, type MenuAction } from '@/components/common/ActionMenu';
import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Card';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { Column, Row } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { DateSheet } from '@/components/form/DateField';
import { useMilestoneActions } from '@/hooks/follow-up/useMilestoneActions';
import { useToday } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/lib/dates';
import { describeDueDays, getStepName } from '@/lib/milestones';
import { joinDetails } from '@/lib/units';
import type { MilestoneAction, MilestoneRead, OrderReference } from '@/services/generated';

import { EditMilestoneSheet } from './EditMilestoneSheet';
import { RescheduleSheet } from './RescheduleSheet';

interface MilestoneSheetProps {
  milestone: MilestoneRead;
  /** Pass it outside the order's own screen, to show a link to the order. */
  order?: OrderReference;
  close: () => void;
}

/** A step's details and every action that the user may take on it. */
export function MilestoneSheet({ milestone, order, close }: MilestoneSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [mode, setMode] = useState<'details' | 'reschedule' | 'edit'>('details');
  const dateSheet = useDisclosure();
  const { complete, skip, reopen } = useMilestoneActions(milestone, close);
  if (mode === 'reschedule') return <RescheduleSheet milestone={milestone} close={close} />;
  if (mode === 'edit') return <EditMilestoneSheet milestone={milestone} close={close} />;

  const isAllowed = (action: MilestoneAction) => milestone.allowedActions.includes(action);
  const menuActions: (MenuAction | false)[] = [
    isAllowed('complete') && {
      icon: 'calendar-arrow-left',
      label: t('followUp.markDoneEarlier'),
      onPress: dateSheet.open,
    },
    isAllowed('edit') && { icon: 'account-edit-outline', label: t('followUp.edit'), onPress: () => setMode('edit') },
    isAllowed('skip') && { icon: 'debug-step-over', label: t('followUp.skip'), onPress: () => skip.run() },
    isAllowed('reopen') && { icon: 'restore', label: t('followUp.reopen'), onPress: () => reopen.run() },
  ];
  const isBusy = complete.isPending || skip.isPending || reopen.isPending;
  const footer = (isAllowed('complete') || isAllowed('reschedule')) && (
    <Row gap="md">
      {isAllowed('reschedule') && (
        <Button flex variant="outline" label={t('followUp.reschedule')} onPress={() => setMode('reschedule')} />
      )}
      {isAllowed('complete') && (
        <Button flex label={t('followUp.markDone')} isLoading={complete.isPending} onPress={() => complete.run({})} />
      )}
    </Row>
  );
  return (
    <>
      <Sheet isOpen title={getStepName(milestone)} close={close} footer={footer}>
        <StepTags milestone={milestone} />
        {order && <OrderLink order={order} close={close} />}
        <StepDetails milestone={milestone} />
        {menuActions.some(Boolean) && (
          <View aria-busy={isBusy} style={isBusy && styles.busy}>
            <Divider />
            <ActionList actions={menuActions} />
          </View>
        )}
      </Sheet>
      <DateSheet
        {...dateSheet}
        title={t('followUp.completedDate')}
        value=""
        maxDate={today}
        onChange={(completedDate) => complete.run({ completedDate })}
      />
    </>
  );
}

function StepTags({ milestone: { status, dueInDays, isCritical } }: { milestone: MilestoneRead }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {dueInDays !== null && <StatusTag {...describeDueDays(dueInDays)} />}
      {status === 'completed' && <StatusTag tone="success" label={t('followUp.done')} />}
      {status === 'skipped' && <StatusTag tone="neutral" label={t('followUp.skipped')} />}
      {isCritical && <StatusTag tone="brand" icon="flag" label={t('followUp.critical')} />}
    </Row>
  );
}

function OrderLink({ order, close }: { order: OrderReference; close: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<StyleThumbnail photoId={order.coverPhotoId} size={44} />}
      title={order.customerName}
      subtitle={joinDetails(order.orderNo, order.styleNo, t('orderList.ships', { date: order.shipDate }))}
      onPress={() => {
        close();
        router.push(`/orders/${order.id}?tab=follow-up`);
      }}
    />
  );
}

function StepDetails({ milestone }: { milestone: MilestoneRead }) {
  const { t } = useTranslation();
  const { plannedDate, baselineDate, completedDate, owner, rescheduleReason, note } = milestone;
  return (
    <Column gap="sm">
      <DetailRow label={t('followUp.completedDate')} value={completedDate && formatDate(completedDate)} />
      <DetailRow label={t('followUp.plannedDate')} value={formatDate(plannedDate)} />
      {baselineDate !== plannedDate && (
        <DetailRow label={t('followUp.baselineDate')} value={formatDate(baselineDate)} />
      )}
      <DetailRow label={t('common.reason')} value={rescheduleReason} />
      <DetailRow label={t('followUp.owner')} value={owner.name} />
      <DetailRow label={t('common.notes')} value={note} />
    </Column>
  );
}

const styles = StyleSheet.create({ busy: { opacity: 0.5, pointerEvents: 'none' } });
