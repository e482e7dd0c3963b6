import { useTranslation } from 'react-i18next';

import { OrderActivityTab } from '@/components/activity/OrderActivityTab';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { TabStrip } from '@/components/common/TabStrip';
import { OrderFollowUpTab } from '@/components/follow-up/OrderFollowUpTab';
import { OrderMaterialsTab } from '@/components/purchasing/OrderMaterialsTab';
import { OrderShippingTab } from '@/components/shipments/OrderShippingTab';
import { useOrderCommands } from '@/hooks/orders/useOrderCommands';
import type { QueryState } from '@/hooks/usePagedQuery';
import type { OrderRead } from '@/services/generated';

import { CancelOrderSheet, CloseOrderSheet } from './EndOrderSheets';
import { OrderActionBar, OrderActionMenu } from './OrderActions';
import { OrderOverviewTab } from './OrderOverviewTab';
import { OrderSummary } from './OrderSummary';

export const ORDER_TABS = ['overview', 'follow-up', 'materials', 'shipping', 'activity'] as const;
type OrderTab = (typeof ORDER_TABS)[number];

const TAB_COMPONENTS = {
  overview: OrderOverviewTab,
  'follow-up': OrderFollowUpTab,
  materials: OrderMaterialsTab,
  shipping: OrderShippingTab,
  activity: OrderActivityTab,
};

interface OrderDetailProps {
  order: OrderRead;
  /** The query of `order`, to report a failed refresh. */
  query: QueryState<OrderRead>;
  tab: OrderTab;
  onTabChange: (tab: OrderTab) => void;
}

export function OrderDetail({ order, query, tab, onTabChange }: OrderDetailProps) {
  const { t } = useTranslation();
  const commands = useOrderCommands(order);
  const TabComponent = TAB_COMPONENTS[tab];
  // The other tabs have a bottom bar of their own; Follow-up has one once confirmation has created its steps.
  const hasActionBar =
    tab === 'overview' || tab === 'shipping' || (tab === 'follow-up' && order.confirmedDate === null);
  const tabOptions = ORDER_TABS.map((value) => ({ value, label: t(`orderDetail.tabs.${value}`) }));
  return (
    <Screen
      title={order.orderNo}
      actions={<OrderActionMenu orderNo={order.orderNo} commands={commands} />}
      header={
        <>
          <OrderSummary order={order} />
          <TabStrip options={tabOptions} value={tab} onChange={onTabChange} />
        </>
      }
    >
      <QueryView query={query}>{() => <TabComponent order={order} />}</QueryView>
      {hasActionBar && <OrderActionBar commands={commands} />}
      <CloseOrderSheet {...commands.closeSheet} order={order} />
      <CancelOrderSheet {...commands.cancelSheet} order={order} />
    </Screen>
  );
}
