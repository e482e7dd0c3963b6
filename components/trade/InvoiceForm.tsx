import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldFrame';
import { FooterFigure } from '@/components/form/FooterFigure';
import { DecimalField, TextField } from '@/components/form/TextField';
import { MatrixFormScreen } from '@/components/orders/MatrixFormScreen';
import { SizeMatrixEditor } from '@/components/orders/SizeMatrixEditor';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useForm } from '@/hooks/useForm';
import { type SizeMatrix, useMatrixLines, useSizeMatrix } from '@/hooks/useSizeMatrix';
import { applyGroupPrices, calculateInvoiceTotal, groupCellsByPrice, type PriceGroup } from '@/lib/invoice-prices';
import { formatMoney, parseDecimalInput } from '@/lib/numbers';
import { countPieces } from '@/lib/packing';
import { formatPieces, joinDetails } from '@/lib/units';
import { decimal, longText, requiredChoice, text } from '@/lib/validation';
import type { InvoiceDraft, InvoiceLine } from '@/services/generated';

const headerSchema = z.object({
  date: requiredChoice,
  consignee: longText,
  lcNo: text,
  tradeTerms: text,
  portOfLoading: text,
  portOfDischarge: text,
  vessel: text,
  shippingMarks: longText,
  description: longText,
  composition: text,
  hsCode: text,
  origin: text,
  notes: longText,
});
const schema = headerSchema.extend({ prices: z.array(decimal()) });

export type InvoiceFields = z.output<typeof headerSchema> & { lines: InvoiceLine[] };

interface InvoiceFormProps {
  title: string;
  /** The initial values. `lines` has every cell that may be invoiced. */
  draft: InvoiceDraft & { notes?: string };
  /** Says where the initial quantities came from. */
  hint?: string;
  onSubmit: (fields: InvoiceFields) => Promise<void>;
}

export function InvoiceForm({ title, draft, hint, onSubmit }: InvoiceFormProps) {
  const { t } = useTranslation();
  const describeColour = useColourDisplay();
  const matrix = useSizeMatrix({
    colours: draft.colours,
    sizes: draft.sizes,
    lines: draft.lines,
    editableCells: draft.lines,
  });
  const [priceGroups] = useState(() => groupCellsByPrice(draft.lines));
  const [initialValues] = useState(() => ({
    notes: '',
    ...draft,
    prices: priceGroups.map((group) => group.initialPrice),
  }));
  const form = useForm({
    initialValues,
    schema: schema.refine(() => matrix.getLines().length > 0, {
      path: ['lines'],
      message: t('tradeDocs.piecesRequired'),
    }),
    onSubmit: async ({ prices, ...header }) => {
      await onSubmit({ ...header, lines: applyGroupPrices(matrix.getLines(), priceGroups, prices) });
      matrix.markSaved();
    },
  });
  const linesError = form.getNestedField('lines').error;

  function describePriceGroup({ cells }: PriceGroup): string {
    const colours = [...new Set(cells.map((cell) => describeColour(cell.colour).label))];
    const sizes = [...new Set(cells.map((cell) => cell.size))];
    return joinDetails(colours.length < draft.colours.length && colours.join(', '), sizes.join(', '));
  }

  return (
    <MatrixFormScreen
      matrix={matrix}
      form={form}
      title={title}
      footerStart={
        <InvoiceTotal matrix={matrix} groups={priceGroups} typedPrices={form.values.prices} currency={draft.currency} />
      }
    >
      <Card>
        <Column gap="none">
          <Text variant="title" role="heading">
            {joinDetails(draft.orderNo, draft.customerName)}
          </Text>
          {hint ? <Text variant="caption">{hint}</Text> : null}
        </Column>
        <SizeMatrixEditor matrix={matrix} />
        {linesError ? <Notice tone="danger" title={linesError} /> : null}
        {priceGroups.map((group, index) => (
          <DecimalField
            key={group.initialPrice}
            {...form.getNestedField(`prices.${index}`)}
            label={
              priceGroups.length === 1
                ? t('tradeDocs.unitPrice')
                : t('tradeDocs.unitPriceOfSizes', { sizes: describePriceGroup(group) })
            }
            suffix={draft.currency}
          />
        ))}
        <DateField {...form.getField('date')} label={t('tradeDocs.invoiceDate')} />
      </Card>
      <Card title={t('tradeDocs.shipping')}>
        <TextField
          {...form.getField('consignee')}
          label={t('tradeDocs.consignee')}
          hint={t('tradeDocs.printedInEnglish')}
          multiline
        />
        <TextField {...form.getField('portOfLoading')} label={t('tradeDocs.portOfLoading')} autoCapitalize="words" />
        <TextField
          {...form.getField('portOfDischarge')}
          label={t('tradeDocs.portOfDischarge')}
          autoCapitalize="words"
        />

        <TextField {...form.getField('tradeTerms')} label={t('tradeDocs.tradeTerms')} />
        <TextField {...form.getField('lcNo')} label={t('tradeDocs.lcNo')} autoCapitalize="characters" isOptional />

        <TextField {...form.getField('vessel')} label={t('tradeDocs.vessel')} autoCapitalize="words" isOptional />
        <TextField
          {...form.getField('shippingMarks')}
          label={t('tradeDocs.shippingMarks')}
          autoCapitalize="characters"
          multiline
          numberOfLines={5}
        />
      </Card>
      <Card title={t('tradeDocs.goods')}>
        <TextField {...form.getField('description')} label={t('tradeDocs.description')} />
        <TextField {...form.getField('composition')} label={t('tradeDocs.composition')} />
        <FieldRow>
          <TextField {...form.getField('hsCode')} flex label={t('tradeDocs.hsCode')} />
          <TextField {...form.getField('origin')} flex label={t('tradeDocs.origin')} autoCapitalize="words" />
        </FieldRow>
        <TextField {...form.getField('notes')} label={t('tradeDocs.remarks')} multiline isOptional />
      </Card>
    </MatrixFormScreen>
  );
}

interface InvoiceTotalProps {
  matrix: SizeMatrix;
  groups: PriceGroup[];
  typedPrices: string[];
  currency: string;
}

function InvoiceTotal({ matrix, groups, typedPrices, currency }: InvoiceTotalProps) {
  const prices = typedPrices.map((price) => parseDecimalInput(price)?.toFixed() ?? '0');
  const lines = applyGroupPrices(useMatrixLines(matrix), groups, prices);
  return (
    <FooterFigure
      label={formatPieces(countPieces(lines))}
      value={formatMoney(calculateInvoiceTotal(lines, currency), currency)}
    />
  );
}
