import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card, CardLink, ListCard } from '@/components/common/Card';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { BottomBar } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column, Row } from '@/components/common/Stack';
import { StyleThumbnail } from '@/components/common/StyleThumbnail';
import { Text } from '@/components/common/Text';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { SizeMatrixTable } from '@/components/orders/SizeMatrixTable';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useHasRole } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatFullDate, formatTimestamp } from '@/lib/dates';
import { formatMoney, formatNumber } from '@/lib/numbers';
import { formatPieces, joinDetails } from '@/lib/units';
import { showSnackbar } from '@/services/feedback';
import { type ShipmentRead, voidShipment } from '@/services/generated';

import { ShipmentTag } from './ShipmentTag';
import { TransportSheet } from './TransportSheet';

interface ShipmentProps {
  shipment: ShipmentRead;
}

export function ShipmentDetail({ shipment }: ShipmentProps) {
  const { t } = useTranslation();
  const { order } = shipment;
  return (
    <>
      <ScrollContent>
        <ShipmentNotice shipment={shipment} />
        <SummaryCard shipment={shipment} />
        <ListCard>
          <ListRow
            leading={<StyleThumbnail photoId={order.coverPhotoId} size={44} />}
            title={order.customerName}
            subtitle={joinDetails(order.orderNo, order.styleNo, order.styleName)}
            onPress={() => router.push(`/orders/${order.id}?tab=shipping`)}
          />
        </ListCard>
        <Card title={t('samples.coloursAndSizes')}>
          <SizeMatrixTable colours={shipment.colours} sizes={shipment.sizes} lines={shipment.lines} />
        </Card>
        <TransportCard shipment={shipment} />
      </ScrollContent>
      <ShipmentActionBar shipment={shipment} />
    </>
  );
}

function ShipmentNotice({ shipment: { voidedAt, voidedByName, voidReason, warnings } }: ShipmentProps) {
  const { t } = useTranslation();
  const describeColour = useColourDisplay();
  if (voidedAt) {
    return (
      <Notice
        tone="danger"
        title={t('shipments.voidedBy', { name: voidedByName, time: formatTimestamp(voidedAt) })}
        message={voidReason}
      />
    );
  }
  if (warnings.length === 0) return null;
  const cells = warnings.map(
    ({ colour, size, excessQty }) => `${describeColour(colour).label} ${size} +${formatNumber(excessQty)}`,
  );
  return (
    <Notice
      tone="warning"
      title={t('shipments.excessCells', { count: warnings.length })}
      message={cells.join(t('formats.listSeparator'))}
    />
  );
}

function SummaryCard({ shipment }: ShipmentProps) {
  const { t } = useTranslation();
  const { amount, currency, receivableId, balanceShipDate } = shipment;
  return (
    <Card>
      <Row align="flex-start">
        <Column gap="none" flex>
          <Text variant="caption">{t('shipments.shipped')}</Text>
          <Text variant="amount" color={shipment.voidedAt ? 'secondary' : 'text'}>
            {formatPieces(shipment.totalQty)}
          </Text>
        </Column>
        <ShipmentTag shipment={shipment} />
      </Row>
      <DetailRow label={t('shipments.date')} value={formatFullDate(shipment.date)} />
      <DetailRow
        label={t('shipments.receivable')}
        value={amount && formatMoney(amount, currency)}
        onPress={receivableId ? () => router.push(`/finance/entries/${receivableId}`) : undefined}
      />
      <DetailRow label={t('shipments.balanceShipDate')} value={balanceShipDate && formatFullDate(balanceShipDate)} />
      <DetailRow label={t('shipments.recordedBy')} value={shipment.createdByName} />
    </Card>
  );
}

function TransportCard({ shipment }: ShipmentProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <Card
      title={t('shipments.transport')}
      accessory={shipment.allowedActions.includes('edit') && <CardLink label={t('common.edit')} onPress={sheet.open} />}
    >
      <DetailRow label={t('shipments.vessel')} value={shipment.vessel || t('shipments.notEntered')} />
      <DetailRow label={t('shipments.billOfLadingNo')} value={shipment.billOfLadingNo || t('shipments.notEntered')} />
      {sheet.isOpen && <TransportSheet shipment={shipment} close={sheet.close} />}
    </Card>
  );
}

function ShipmentActionBar({ shipment: { id, shipmentNo, order, voidedAt, allowedActions } }: ShipmentProps) {
  const { t } = useTranslation();
  const voidSheet = useDisclosure();
  const canInvoice = useHasRole('sales', 'finance') && !voidedAt && order.stage !== 'closed';

  async function submitVoid(reason: string): Promise<void> {
    await voidShipment({ path: { id }, body: { reason } });
    const recordAgain = () => router.push(`/shipments/new?orderId=${order.id}`);
    showSnackbar(t('shipments.voidDone', { shipmentNo }), { label: t('shipments.recordAgain'), onPress: recordAgain });
  }

  return (
    <>
      {canInvoice && (
        <BottomBar>
          {allowedActions.includes('void') && (
            <Button variant="danger" label={t('shipments.void')} onPress={voidSheet.open} />
          )}
          <Button
            flex
            icon="receipt-text-outline"
            label={t('shipments.createInvoice')}
            onPress={() => router.push(`/trade-docs/new-invoice?orderId=${order.id}&shipmentId=${id}`)}
          />
        </BottomBar>
      )}
      <ReasonSheet
        {...voidSheet}
        title={t('shipments.voidTitle', { shipmentNo })}
        message={t('shipments.voidMessage')}
        submitLabel={t('shipments.voidSubmit')}
        onSubmit={submitVoid}
      />
    </>
  );
}
