import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SizeMatrixTable } from '@/components/orders/SizeMatrixTable';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { formatFullDate } from '@/lib/dates';
import { formatPrice } from '@/lib/numbers';
import { formatPieces, joinDetails } from '@/lib/units';
import type { InvoiceRead } from '@/services/generated';

import { OrderLinkRow } from './OrderLinkRow';
import { TradeDocNotice } from './TradeDocNotice';
import { TradeDocLinkRow } from './TradeDocRow';

const DETAIL_SECTIONS = [
  {
    title: 'shipping',
    fields: ['consignee', 'lcNo', 'tradeTerms', 'portOfLoading', 'portOfDischarge', 'vessel', 'shippingMarks'],
  },
  { title: 'goods', fields: ['description', 'composition', 'hsCode', 'origin'] },
] as const;

export function InvoiceDetail({ invoice }: { invoice: InvoiceRead }) {
  const { t } = useTranslation();
  const unitPrices = [...new Set(invoice.lines.map((line) => formatPrice(line.unitPrice, invoice.currency)))];
  return (
    <ScrollContent>
      <TradeDocNotice document={invoice} />
      <PendingRecords operations={['createTradeDoc']} referencedId={invoice.id} />
      <Card>
        <Column gap="xs">
          <HeadlineFigure label={invoice.customerName} value={invoice.totalAmount} currency={invoice.currency} />
          <Text variant="secondary">{joinDetails(formatPieces(invoice.totalQty), formatFullDate(invoice.date))}</Text>
        </Column>
      </Card>
      <ListCard>
        {invoice.allowedActions.includes('create_packing_list') && (
          <ListRow
            icon="plus"
            color="brandText"
            title={t('tradeDocs.createPackingList')}
            onPress={() => router.push(`/trade-docs/new-packing-list?invoiceId=${invoice.id}`)}
          />
        )}
        {invoice.packingLists.map((packingList) => (
          <TradeDocLinkRow key={packingList.id} type="packing_list" document={packingList} />
        ))}
        <OrderLinkRow {...invoice} />
      </ListCard>
      <Card title={t('tradeDocs.coloursAndSizes')}>
        <SizeMatrixTable colours={invoice.colours} sizes={invoice.sizes} lines={invoice.lines} />
        <DetailRow label={t('tradeDocs.unitPrice')} value={unitPrices.join('\n')} />
      </Card>
      {DETAIL_SECTIONS.filter(({ fields }) => fields.some((field) => invoice[field])).map(({ title, fields }) => (
        <Card key={title} title={t(`tradeDocs.${title}`)}>
          {fields.map((field) => (
            <DetailRow key={field} label={t(`tradeDocs.${field}`)} value={invoice[field]} />
          ))}
        </Card>
      ))}
      {invoice.notes !== '' && (
        <Card title={t('tradeDocs.remarks')}>
          <Text>{invoice.notes}</Text>
        </Card>
      )}
    </ScrollContent>
  );
}
