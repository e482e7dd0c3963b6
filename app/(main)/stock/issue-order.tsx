import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { QueryScreen } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { RoleGate } from '@/components/common/StateViews';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { ISSUABLE_STAGES, useMovementParams } from '@/components/stock/movement-form';
import { OrderIssueForm } from '@/components/stock/OrderIssueForm';
import { useOrderStock } from '@/hooks/stock/useStock';

export default function IssueOrderScreen() {
  const { t } = useTranslation();
  const [orderId, setOrderId] = useState(useMovementParams().orderId);
  const { data, dataUpdatedAt, error, refetch, isFetchedAfterMount } = useOrderStock(orderId);
  const title = t('stock.orderIssue.title');
  // The form prefills its quantities once, so it waits for current figures instead of using cached ones.
  const query = { data: isFetchedAfterMount ? data : undefined, dataUpdatedAt, error, refetch };
  return (
    <RoleGate roles={['warehouse']} title={title}>
      {orderId ? (
        <QueryScreen title={title} query={query}>
          {(stock) => <OrderIssueForm stock={stock} />}
        </QueryScreen>
      ) : (
        <Screen title={title}>
          <ScrollContent>
            <Card>
              <OrderPickerField
                value={orderId}
                onChange={setOrderId}
                label={t('stock.order')}
                hint={t('stock.orderIssue.description')}
                stages={ISSUABLE_STAGES}
              />
            </Card>
          </ScrollContent>
        </Screen>
      )}
    </RoleGate>
  );
}
