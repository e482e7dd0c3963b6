import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { BottomBar, Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { RoleGate } from '@/components/common/StateViews';
import { CostBreakdown } from '@/components/finance/CostBreakdown';
import { CostSources } from '@/components/finance/CostSources';
import { OrderStageTag } from '@/components/orders/OrderStageTag';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useCostSheet, useCostSources } from '@/hooks/finance/useCosts';
import { joinDetails } from '@/lib/units';

export default function CostSheetScreen() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return (
    <RoleGate roles={['finance']} title={t('costs.sheet')}>
      <Screen title={t('costs.sheet')}>
        <CostSheet orderId={orderId} />
      </Screen>
    </RoleGate>
  );
}

function CostSheet({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const sheetQuery = useCostSheet(orderId);
  const sourcesQuery = useCostSources(orderId);
  return (
    <QueryView query={sheetQuery}>
      {(sheet) => (
        <>
          <ScrollContent>
            <ListCard>
              <ListRow
                title={sheet.customerName}
                subtitle={joinDetails(sheet.orderNo, sheet.styleNo)}
                trailing={<OrderStageTag stage={sheet.stage} />}
                onPress={() => router.push(`/orders/${orderId}`)}
              />
            </ListCard>
            <Card>
              <CostBreakdown sheet={sheet} />
            </Card>
            <PendingRecords operations={['createCostItem']} referencedId={orderId} />
            <QueryView query={sourcesQuery} isInline>
              {(sources) => <CostSources orderId={orderId} sources={sources} />}
            </QueryView>
          </ScrollContent>
          <BottomBar>
            <Button
              flex
              icon="plus"
              label={t('costs.add')}
              onPress={() => router.push(`/finance/costs/new?orderId=${orderId}`)}
            />
          </BottomBar>
        </>
      )}
    </QueryView>
  );
}
