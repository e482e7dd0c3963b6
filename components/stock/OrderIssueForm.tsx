import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { goBack } from '@/components/common/Screen';
import { Row } from '@/components/common/Stack';
import { EmptyListView } from '@/components/common/StateViews';
import { StatusTag } from '@/components/common/StatusTag';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField } from '@/components/form/TextField';
import { OrderRow } from '@/components/production/OrderRow';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { type FieldProps, useForm } from '@/hooks/useForm';
import { formatDecimalInput, formatNumber, parseDecimalInput } from '@/lib/numbers';
import { calculateIssuableQty, listEnteredLines } from '@/lib/stock-quantities';
import { spacing } from '@/lib/tokens';
import { formatQuantity, formatUnit } from '@/lib/units';
import { decimal, optional, requiredChoice } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { issueOrderMaterials, type OrderStockLine, type OrderStockRead } from '@/services/generated';

import { NeedsConnectionNotice } from './NeedsConnectionNotice';

const schema = z.object({ date: requiredChoice, quantities: z.record(z.string(), optional(decimal())) });

/** Issues several materials to one order. Each quantity starts at what remains to issue, as far as stock covers it. */
export function OrderIssueForm({ stock }: { stock: OrderStockRead }) {
  const { t } = useTranslation();
  const today = useToday();
  const create = useCreateRecord(issueOrderMaterials);
  // The lines as the form opened: a refresh must not add or remove fields.
  const [lines] = useState(stock.lines.filter((line) => Big(line.requiredQty).gt(0)));
  const form = useForm({
    schema,
    initialValues: {
      date: today,
      quantities: Object.fromEntries(lines.map((line) => [line.material.id, getInitialQty(line)])),
    },
    onSubmit: async ({ date, quantities }) => {
      const issuedLines = listEnteredLines(quantities);
      await create({ body: { orderId: stock.order.id, date, lines: issuedLines } });
      showSnackbar(t('stock.orderIssue.savedMessage', { count: issuedLines.length, orderNo: stock.order.orderNo }));
      goBack();
    },
  });
  const lineCount = Object.values(form.values.quantities).filter((qty) => parseDecimalInput(qty)?.gt(0)).length;
  const hasRemainingQty = lines.some((line) => Big(line.remainingQty).gt(0));
  return (
    <FormScreen
      form={form}
      title={t('stock.orderIssue.title')}
      submitLabel={t('stock.orderIssue.submit', { count: lineCount })}
      footerButton={
        lineCount === 0 ? <Button flex disabled label={t('stock.types.issue')} onPress={form.submit} /> : undefined
      }
    >
      <NeedsConnectionNotice />
      <ListCard>
        <OrderRow order={stock.order} />
      </ListCard>
      {lines.length === 0 ? (
        <EmptyListView
          icon="clipboard-list-outline"
          title={t('stock.orderIssue.emptyTitle')}
          message={t('stock.orderIssue.emptyMessage')}
        />
      ) : (
        <>
          {!hasRemainingQty && <Notice tone="success" title={t('stock.orderIssue.complete')} />}
          <ListCard>
            {lines.map((line) => (
              <IssueLine
                key={line.material.id}
                line={line}
                field={form.getNestedField(`quantities.${line.material.id}`)}
              />
            ))}
          </ListCard>
          <Card>
            <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
          </Card>
        </>
      )}
    </FormScreen>
  );
}

function getInitialQty(line: OrderStockLine): string {
  const qty = calculateIssuableQty(line);
  return qty.gt(0) ? formatDecimalInput(qty) : '';
}

function IssueLine({ line, field }: { line: OrderStockLine; field: FieldProps<string> }) {
  const { t } = useTranslation();
  const { name, unit } = line.material;
  const shortQty = Big(line.remainingQty).minus(line.onHand);
  const figures = {
    required: formatNumber(line.requiredQty),
    issued: formatNumber(line.issuedQty),
    onHand: formatNumber(line.onHand),
  };
  return (
    <View style={styles.line}>
      <DecimalField
        {...field}
        label={name}
        placeholder="0"
        hint={t('stock.orderIssue.lineFigures', figures)}
        suffix={formatUnit(unit)}
      />
      {shortQty.gt(0) && (
        <Row>
          <StatusTag tone="danger" label={t('stock.orderIssue.shortQty', { qty: formatQuantity(shortQty, unit) })} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: spacing.md, gap: spacing.sm } });
