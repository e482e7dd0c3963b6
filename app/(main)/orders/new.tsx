import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { OrderEditor } from '@/components/orders/editor/OrderEditor';
import { ImportButton } from '@/components/spreadsheets/ImportButton';
import { useOrder } from '@/hooks/orders/useOrders';
import { useSample } from '@/hooks/samples/useSamples';
import { useAccount, useToday } from '@/hooks/useAccount';
import { buildNewOrderValues, buildRepeatValues } from '@/lib/order-form';
import type { SampleRead } from '@/services/generated';

function NewOrderEditor({ sample }: { sample?: SampleRead }) {
  const { t } = useTranslation();
  const defaults = buildNewOrderValues(useToday(), useAccount().user.id);
  return (
    <OrderEditor
      title={t('orderEditor.newTitle')}
      initialValues={{ ...defaults, sampleId: sample?.id ?? '', customerId: sample?.customerId ?? '' }}
      initialMatrix={{ colours: sample?.colours ?? [], sizes: sample?.sizes ?? [] }}
      actions={<ImportButton subject="orders" />}
    />
  );
}

function SampleOrderEditor({ sampleId }: { sampleId: string }) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('orderEditor.newTitle')} query={useSample(sampleId)}>
      {(sample) => <NewOrderEditor sample={sample} />}
    </QueryScreen>
  );
}

function RepeatOrderEditor({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const today = useToday();
  const { user } = useAccount();
  const title = t('orderEditor.repeatTitle');
  return (
    <QueryScreen title={title} query={useOrder(orderId)}>
      {(order) => (
        <OrderEditor
          title={title}
          repeatOf={order}
          initialValues={buildRepeatValues(order, today, user.id)}
          initialMatrix={order}
        />
      )}
    </QueryScreen>
  );
}

export default function NewOrderScreen() {
  const { t } = useTranslation();
  const { sampleId, repeatOfId } = useLocalSearchParams<{ sampleId?: string; repeatOfId?: string }>();

  function renderEditor() {
    if (repeatOfId) return <RepeatOrderEditor orderId={repeatOfId} />;
    return sampleId ? <SampleOrderEditor sampleId={sampleId} /> : <NewOrderEditor />;
  }

  return (
    <RoleGate roles={['sales']} title={t('orderEditor.newTitle')}>
      {renderEditor()}
    </RoleGate>
  );
}
