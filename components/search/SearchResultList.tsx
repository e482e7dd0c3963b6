import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { CardLink, ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useContentPadding } from '@/components/common/ScrollContent';
import { StatusTag } from '@/components/common/StatusTag';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { Text } from '@/components/common/Text';
import { OrderStageTag } from '@/components/orders/OrderStageTag';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { SearchResults } from '@/services/generated';

export const MAX_SECTION_ROWS = 20;
const COLLAPSED_SECTION_ROWS = 4;

export function SearchResultList({ results }: { results: SearchResults }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const archivedTag = <StatusTag tone="neutral" label={t('globalSearch.archived')} />;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[useContentPadding(), { gap: spacing.md }]}
    >
      <ResultSection title={t('globalSearch.orders')}>
        {results.orders.map((order) => (
          <ListRow
            key={order.id}
            leading={!isNarrow && <StyleThumbnail photoId={order.coverPhotoId} size={40} />}
            title={order.customerName}
            subtitle={joinDetails(
              order.orderNo,
              order.styleNo,
              order.customerPoNo && t('globalSearch.customerPo', { number: order.customerPoNo }),
            )}
            trailing={<OrderStageTag stage={order.stage} />}
            hasChevron={false}
            onPress={() => router.push(`/orders/${order.id}`)}
          />
        ))}
      </ResultSection>
      <ResultSection title={t('globalSearch.samples')}>
        {results.samples.map((sample) => (
          <ListRow
            key={sample.id}
            leading={<StyleThumbnail photoId={sample.coverPhotoId} size={40} />}
            title={sample.styleNo}
            subtitle={sample.name}
            onPress={() => router.push(`/samples/${sample.id}`)}
          />
        ))}
      </ResultSection>
      <ResultSection title={t('globalSearch.parties')}>
        {results.parties.map((party) => (
          <ListRow
            key={party.id}
            leading={<Avatar name={party.name} />}
            title={party.name}
            subtitle={joinDetails(t(`globalSearch.partyTypes.${party.type}`), party.country)}
            trailing={party.archived && archivedTag}
            onPress={() => router.push(`/parties/${party.id}`)}
          />
        ))}
      </ResultSection>
      <ResultSection title={t('globalSearch.purchaseOrders')}>
        {results.purchaseOrders.map((purchaseOrder) => (
          <ListRow
            key={purchaseOrder.id}
            leading={<IconTile name="cart-outline" />}
            title={purchaseOrder.poNo}
            subtitle={purchaseOrder.supplierName}
            onPress={() => router.push(`/purchase-orders/${purchaseOrder.id}`)}
          />
        ))}
      </ResultSection>
      <ResultSection title={t('globalSearch.materials')}>
        {results.materials.map((material) => (
          <ListRow
            key={material.id}
            leading={<IconTile name="package-variant-closed" />}
            title={material.name}
            subtitle={joinDetails(material.code, t(`baseData.materialKinds.${material.kind}`))}
            trailing={material.archived && archivedTag}
            onPress={() => router.push(`/stock/${material.id}`)}
          />
        ))}
      </ResultSection>
    </ScrollView>
  );
}

function ResultSection({ title, children: rows }: { title: string; children: ReactNode[] }) {
  const { t } = useTranslation();
  const expansion = useDisclosure();
  if (rows.length === 0) return null;
  const visibleCount = expansion.isOpen ? MAX_SECTION_ROWS : COLLAPSED_SECTION_ROWS;
  const hasMore = rows.length > visibleCount;
  return (
    <>
      <ListCard
        title={title}
        accessory={
          hasMore && !expansion.isOpen && <CardLink label={t('globalSearch.showMore')} onPress={expansion.open} />
        }
      >
        {rows.slice(0, visibleCount)}
      </ListCard>
      {hasMore && expansion.isOpen && (
        <Text variant="caption" align="center">
          {t('globalSearch.narrowSearch')}
        </Text>
      )}
    </>
  );
}
