import { ListRow } from '@/components/common/ListRow';
import { Column } from '@/components/common/Stack';
import { StatusTag } from '@/components/common/StatusTag';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { Text } from '@/components/common/Text';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { describeDueDays, getStepName } from '@/lib/milestones';
import { joinDetails } from '@/lib/units';
import type { WorklistItem } from '@/services/generated';

interface WorklistRowProps {
  item: WorklistItem;
  showsOwner?: boolean;
  onPress: () => void;
}

export function WorklistRow({ item, showsOwner = false, onPress }: WorklistRowProps) {
  const { order, dueInDays, owner } = item;
  const isNarrow = useIsNarrowScreen();
  return (
    <ListRow
      leading={!isNarrow && <StyleThumbnail photoId={order.coverPhotoId} size={40} />}
      title={getStepName(item)}
      subtitle={joinDetails(order.orderNo, order.customerName)}
      trailing={
        <Column gap="none" align="flex-end">
          {dueInDays !== null && <StatusTag {...describeDueDays(dueInDays)} />}
          {showsOwner && (
            <Text variant="caption" numberOfLines={1}>
              {owner.name}
            </Text>
          )}
        </Column>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
