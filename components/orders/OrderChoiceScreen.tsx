import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { useSearch } from '@/hooks/useSearch';
import { ACTIVE_STAGES } from '@/lib/order-stages';

import { getOrderSource } from './OrderPickerField';

/** The first step of a form that needs an order. Choosing one sets the route's `orderId` parameter. */
export function OrderChoiceScreen({ title, prompt }: { title: string; prompt: string }) {
  const { t } = useTranslation();
  const search = useSearch();
  const { useRecords, describeRecord, emptyMessage } = getOrderSource({ stages: ACTIVE_STAGES });
  const query = useRecords(search.term);
  return (
    <Screen title={title} header={<SearchField search={search} />}>
      <PagedList
        query={query}
        layout="rows"
        header={query.data?.length ? <SectionLabel label={prompt} /> : null}
        renderItem={(order) => {
          const { label, description, leading } = describeRecord(order);
          return (
            <ListRow
              title={label}
              subtitle={description}
              leading={leading}
              onPress={() => router.setParams({ orderId: order.id })}
            />
          );
        }}
        onClearFilters={search.term !== '' && (() => search.setText(''))}
        empty={{
          icon: 'clipboard-text-outline',
          title: t('common.nothingToChoose'),
          message: emptyMessage,
          action: { label: t('costs.openOrders'), onPress: () => router.dismissTo('/orders') },
        }}
      />
    </Screen>
  );
}
