import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { goBack } from '@/components/common/Screen';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FooterFigure } from '@/components/form/FooterFigure';
import { MatrixFormScreen } from '@/components/orders/MatrixFormScreen';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { usePendingBodies } from '@/hooks/useQueuedRecords';
import { useMatrixLines, useSizeMatrix } from '@/hooks/useSizeMatrix';
import { addPendingShipments, listRemainingLines, previewShipment } from '@/lib/shipment-quantities';
import { formatPieces } from '@/lib/units';
import { optional, requiredChoice } from '@/lib/validation';
import { confirmAction, showSnackbar } from '@/services/feedback';
import { createShipment, type OrderRead } from '@/services/generated';

import { ShipmentMatrixCard } from './ShipmentMatrixCard';
import { TransportFields, transportSchema } from './TransportFields';

const KINDS = ['partial', 'final'] as const;
type ShipmentKind = (typeof KINDS)[number];

const schema = transportSchema.extend({ date: requiredChoice, balanceShipDate: optional(requiredChoice) });

export function ShipmentForm({ order: storedOrder }: { order: OrderRead }) {
  const { t } = useTranslation();
  const today = useToday();
  const create = useCreateRecord(createShipment);
  const pendingShipments = usePendingBodies('createShipment', storedOrder.id);
  const order = useMemo(() => addPendingShipments(storedOrder, pendingShipments), [storedOrder, pendingShipments]);
  const { colours, sizes } = order;
  const matrix = useSizeMatrix({ colours, sizes, lines: listRemainingLines(order.lines), editableCells: order.lines });
  const lines = useMatrixLines(matrix);
  const preview = previewShipment(order, lines);
  const { totalQty, availableQty, balanceQty, isWithinTolerance } = preview;
  const isAboveLimit = totalQty > availableQty;
  const limitError = t('errors.shipment_above_tolerance', { maxQty: order.maxShippableQty, availableQty });

  // Until the user chooses, the kind follows the quantities.
  function resolveKind(chosenKind: ShipmentKind | null): ShipmentKind {
    return chosenKind ?? (balanceQty === 0 ? 'final' : 'partial');
  }

  function confirmShortShipment(): Promise<boolean> {
    return confirmAction({
      title: t('shipments.endShortTitle', { pieces: formatPieces(balanceQty) }),
      message: t('shipments.endShortMessage'),
      confirmLabel: t('shipments.endShort'),
    });
  }

  const form = useForm({
    schema: schema
      .refine(() => totalQty > 0, { path: ['lines'], error: t('orderEditor.quantityRequired') })
      .refine(() => !isAboveLimit, { path: ['lines'], error: limitError }),
    initialValues: {
      date: today,
      kind: null as ShipmentKind | null,
      balanceShipDate: '',
      vessel: '',
      billOfLadingNo: '',
    },
    onSubmit: async (fields, values) => {
      const isFinal = resolveKind(values.kind) === 'final';
      if (isFinal && !isWithinTolerance && !(await confirmShortShipment())) return;
      const balanceShipDate = isFinal ? null : fields.balanceShipDate;
      const { record } = await create({ body: { ...fields, orderId: order.id, isFinal, balanceShipDate, lines } });
      matrix.markSaved();
      goBack();
      if (record) {
        const openShipment = () => router.push(`/shipments/${record.id}`);
        showSnackbar(t('shipments.recorded', { shipmentNo: record.shipmentNo }), {
          label: t('common.open'),
          onPress: openShipment,
        });
      } else {
        showSnackbar(t('sync.queued'));
      }
    },
  });
  const kind = resolveKind(form.values.kind);
  const linesError = isAboveLimit ? limitError : form.getNestedField('lines').error;

  return (
    <MatrixFormScreen
      matrix={matrix}
      form={form}
      title={t('orderDetail.actions.record_shipment')}
      footerStart={
        <FooterFigure
          label={t(`shipments.kinds.${kind}`)}
          value={formatPieces(totalQty)}
          color={isAboveLimit ? 'danger' : 'text'}
        />
      }
    >
      <ShipmentMatrixCard order={order} matrix={matrix} isEmpty={totalQty === 0} />
      {linesError ? <Notice tone="danger" title={linesError} /> : null}
      {!linesError && preview.excessCellCount > 0 && (
        <Notice
          tone="warning"
          title={t('shipments.excessCells', { count: preview.excessCellCount })}
          message={t('shipments.excessCellsMessage')}
        />
      )}
      <Card>
        <DateField {...form.getField('date')} label={t('shipments.date')} maxDate={today} />
        <ChoiceField
          value={kind}
          onChange={form.getField('kind').onChange}
          label={t('shipments.kind')}
          hint={
            kind === 'final'
              ? t('shipments.finalHint')
              : t('shipments.partialHint', { pieces: formatPieces(balanceQty) })
          }
          options={KINDS.map((value) => ({ value, label: t(`shipments.kinds.${value}`) }))}
        />
        {kind === 'partial' && order.stage !== 'shipped' && (
          <DateField
            {...form.getField('balanceShipDate')}
            label={t('shipments.balanceShipDate')}
            hint={t('shipments.balanceShipDateHint')}
            minDate={form.values.date}
            isOptional
          />
        )}
      </Card>
      <Card title={t('shipments.transport')}>
        <TransportFields getField={form.getField} />
      </Card>
    </MatrixFormScreen>
  );
}
