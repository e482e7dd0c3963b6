import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { OrderChoiceScreen } from '@/components/orders/OrderChoiceScreen';
import { useMovementParams } from '@/components/stock/movement-form';
import { OrderIssueForm } from '@/components/stock/OrderIssueForm';
import { withholdCachedData } from '@/hooks/fresh-data';
import { useOrderStock } from '@/hooks/stock/useStock';

export default function IssueOrderScreen() {
  const { t } = useTranslation();
  const { orderId } = useMovementParams();
  const title = t('stock.orderIssue.title');
  return (
    <RoleGate roles={['warehouse']} title={title}>
      {orderId ? (
        <OrderIssue orderId={orderId} />
      ) : (
        <OrderChoiceScreen title={title} prompt={t('stock.orderIssue.chooseOrder')} />
      )}
    </RoleGate>
  );
}

function OrderIssue({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('stock.orderIssue.title')} query={withholdCachedData(useOrderStock(orderId))}>
      {(stock) => <OrderIssueForm stock={stock} />}
    </QueryScreen>
  );
}
