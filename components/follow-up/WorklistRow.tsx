import { ListRow } from '@/components/common/ListRow';
import { StatusTag } from '@/components/common/StatusTag';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import type { WorklistItem } from '@/services/generated';
import { describeDueDays, getStepName } from '@/lib/milestones';
import { joinDetails } from '@/lib/units';

interface WorklistRowProps {
  item: WorklistItem;
  showsOwner?: boolean;
  onPress: () => void;
}

export function WorklistRow({ item, showsOwner = false, onPress }: WorklistRowProps) {
  const { order, dueInDays, owner } = item;
  return (
    <ListRow
      leading={<StyleThumbnail photoId={order.coverPhotoId} size={40} />}
      title={getStepName(item)}
      subtitle={joinDetails(order.orderNo, order.customerName, showsOwner && owner.name)}
      trailing={dueInDays !== null && <StatusTag {...describeDueDays(dueInDays)} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
