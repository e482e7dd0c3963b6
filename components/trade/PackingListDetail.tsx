import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { useRefreshControl } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { SizeMatrixTable } from '@/components/orders/SizeMatrixTable';
import { countPieces, listPackedLines, listUnpackedLines } from '@/lib/packing';
import { formatPieces } from '@/lib/units';
import type { PackingListRead } from '@/services/generated';

import { CartonRangeList } from './CartonRangeList';
import { OrderLinkRow } from './OrderLinkRow';
import { PackingTotalsCard } from './PackingTotalsCard';
import { TradeDocNotice } from './TradeDocNotice';
import { TradeDocLinkRow } from './TradeDocRow';

export function PackingListDetail({ packingList }: { packingList: PackingListRead }) {
  const { t } = useTranslation();
  const isEditable = packingList.allowedActions.includes('edit');
  const unpackedQty = countPieces(listUnpackedLines(packingList.mismatch?.cells ?? []));
  const editRoute = `/trade-docs/${packingList.id}/edit`;
  return (
    <CartonRangeList
      ranges={packingList.lines}
      refreshControl={useRefreshControl()}
      onSelect={isEditable ? (index) => router.push(`${editRoute}?range=${index}`) : undefined}
      header={
        <>
          <TradeDocNotice document={packingList} />
          {isEditable && unpackedQty > 0 && (
            <Button
              variant="outline"
              icon="plus"
              label={t('packing.packRemaining', { pieces: formatPieces(unpackedQty) })}
              onPress={() => router.push(`${editRoute}?pack=true`)}
            />
          )}
          <PackingTotalsCard totals={packingList} />
        </>
      }
      footer={
        <>
          <Card title={t('tradeDocs.coloursAndSizes')}>
            <SizeMatrixTable
              colours={packingList.colours}
              sizes={packingList.sizes}
              lines={listPackedLines(packingList.lines)}
            />
          </Card>
          <ListCard>
            <TradeDocLinkRow type="invoice" document={packingList.invoice} />
            <OrderLinkRow {...packingList} />
          </ListCard>
          {packingList.notes !== '' && (
            <Card title={t('tradeDocs.remarks')}>
              <Text>{packingList.notes}</Text>
            </Card>
          )}
        </>
      }
    />
  );
}
