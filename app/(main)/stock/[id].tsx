import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { SectionLabel } from '@/components/common/Card';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { MovementRow } from '@/components/stock/MovementRow';
import { MovementSheet } from '@/components/stock/MovementSheet';
import { StockActionBar } from '@/components/stock/StockActionBar';
import { StockOverview } from '@/components/stock/StockOverview';
import { ListWithPending } from '@/components/sync/ListWithPending';
import { useStockItem, useStockMovements } from '@/hooks/stock/useStock';
import { useHasRole } from '@/hooks/useAccount';
import type { StockMovementRead } from '@/services/generated';

export default function StockItemScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const canEdit = useHasRole('admin');
  const itemQuery = useStockItem(id);
  const movementsQuery = useStockMovements(id);
  const [selectedMovement, setSelectedMovement] = useState<StockMovementRead>();
  return (
    <Screen
      title={t('stock.title')}
      actions={
        canEdit &&
        itemQuery.data && (
          <IconButton
            icon="pencil-outline"
            label={t('baseData.material.edit')}
            onPress={() => router.push(`/materials/${id}`)}
          />
        )
      }
    >
      <QueryView query={itemQuery}>
        {(item) => (
          <>
            <Column flex>
              <ListWithPending
                pendingFilter={{ operations: ['receiveStock', 'returnStock'], referencedId: id }}
                query={movementsQuery}
                layout="rows"
                header={
                  <>
                    <StockOverview item={item} />
                    <SectionLabel label={t('stock.movements')} />
                  </>
                }
                renderItem={(movement) => (
                  <MovementRow movement={movement} onPress={() => setSelectedMovement(movement)} />
                )}
                empty={{
                  icon: 'swap-vertical',
                  title: t('stock.noMovementsTitle'),
                  message: t('stock.noMovementsMessage'),
                }}
              />
            </Column>
            <StockActionBar materialId={id} />
          </>
        )}
      </QueryView>
      {selectedMovement && <MovementSheet movement={selectedMovement} close={() => setSelectedMovement(undefined)} />}
    </Screen>
  );
}
