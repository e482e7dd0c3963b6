import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { ActionMenu } from '@/components/common/ActionMenu';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { BottomBar, Screen } from '@/components/common/Screen';
import { EmptyListView } from '@/components/common/StateViews';
import { FormError, SubmitButton } from '@/components/form/FormControls';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useForm } from '@/hooks/useForm';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import {
  calculatePackingTotals,
  countPieces,
  findFullestRange,
  findMismatchedCells,
  formatRangeTitle,
  listUnpackedLines,
  numberCartons,
} from '@/lib/packing';
import { formatPieces } from '@/lib/units';
import { confirmAction } from '@/services/feedback';
import type { CartonRange, InvoiceRead, PackingListRead } from '@/services/generated';

import { CartonRangeList } from './CartonRangeList';
import { CartonRangeSheet } from './CartonRangeSheet';
import { MismatchNotice } from './MismatchNotice';
import { PackBySizeSheet } from './PackBySizeSheet';
import { PackingDetailsSheet, packingDetailsSchema } from './PackingDetailsSheet';
import { PackingTotalsCard } from './PackingTotalsCard';

// Each range has been validated by the sheet that produced it.
const schema = packingDetailsSchema.extend({ lines: z.custom<CartonRange[]>() });

export type PackingListFields = z.output<typeof schema>;

/** The open sheet: "Pack by size", or the index of a range. The index after the last range adds one. */
export type PackingSheet = 'pack' | number | null;

interface PackingListFormProps {
  title: string;
  invoice: InvoiceRead;
  packingList?: PackingListRead;
  initialSheet?: PackingSheet;
  onSubmit: (fields: PackingListFields) => Promise<void>;
}

export function PackingListForm({ title, invoice, packingList, initialSheet = null, onSubmit }: PackingListFormProps) {
  const { t } = useTranslation();

  const detailsSheet = useDisclosure();
  const [sheet, setSheet] = useState(initialSheet);
  const [initialValues] = useState({
    date: (packingList ?? invoice).date,
    notes: packingList?.notes ?? '',
    lines: packingList?.lines ?? [],
  });
  const form = useForm({ schema, initialValues, onSubmit });
  useUnsavedChangesGuard(form.isDirty && !form.isSubmitting);

  const ranges = form.values.lines;
  const mismatchedCells = findMismatchedCells(invoice.lines, ranges);
  const unpackedLines = listUnpackedLines(mismatchedCells);
  const unpackedPieces = formatPieces(countPieces(unpackedLines));
  const selectedRange = typeof sheet === 'number' ? numberCartons(ranges)[sheet] : undefined;
  const isReadOnly = form.isLocked || form.isSubmitting;

  function replaceRange(index: number, ...replacements: CartonRange[]): void {
    form.setValues({ lines: [...ranges.slice(0, index), ...replacements, ...ranges.slice(index + 1)] });
    setSheet(null);
  }

  async function removeAllRanges(): Promise<void> {
    const confirmation = {
      title: t('packing.removeAllTitle'),
      message: t('packing.removeAllMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (await confirmAction(confirmation)) form.setValues({ lines: [] });
  }

  const emptyHeader = (
    <Card>
      <EmptyListView
        icon="package-variant"
        title={t('packing.emptyTitle', { pieces: unpackedPieces })}
        message={t('packing.emptyMessage')}
        action={{ label: t('packing.packBySize'), onPress: () => setSheet('pack') }}
      />
    </Card>
  );
  const summaryHeader = (
    <>
      {mismatchedCells.length > 0 ? (
        <MismatchNotice title={t('tradeDocs.differsFromInvoice', { docNo: invoice.docNo })} cells={mismatchedCells} />
      ) : (
        <Notice tone="success" title={t('tradeDocs.matchesInvoice', { docNo: invoice.docNo })} />
      )}
      {unpackedLines.length > 0 && (
        <Button
          variant="outline"
          icon="plus"
          label={t('packing.packRemaining', { pieces: unpackedPieces })}
          onPress={() => setSheet('pack')}
        />
      )}
      <PackingTotalsCard totals={calculatePackingTotals(ranges)} />
    </>
  );

  return (
    <Screen
      title={title}
      actions={
        <ActionMenu
          title={title}
          actions={[
            !isReadOnly && { label: t('packing.addRange'), icon: 'plus', onPress: () => setSheet(ranges.length) },
            !isReadOnly && { label: t('packing.dateAndRemarks'), icon: 'calendar-edit', onPress: detailsSheet.open },
            !isReadOnly &&
              ranges.length > 0 && {
                label: t('packing.removeAll'),
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: removeAllRanges,
              },
          ]}
        />
      }
    >
      <View style={{ flex: 1, pointerEvents: isReadOnly ? 'none' : 'auto' }}>
        <CartonRangeList
          ranges={ranges}
          onSelect={setSheet}
          header={ranges.length === 0 ? emptyHeader : summaryHeader}
          footer={
            <Button
              variant="outline"
              icon="plus"
              label={t('packing.addRange')}
              onPress={() => setSheet(ranges.length)}
            />
          }
        />
      </View>
      {ranges.length > 0 && (
        <BottomBar above={<FormError form={form} />}>
          <SubmitButton form={form} />
        </BottomBar>
      )}
      {sheet === 'pack' && (
        <PackBySizeSheet
          lines={unpackedLines}
          template={findFullestRange(ranges)}
          onPack={(newRanges) => replaceRange(ranges.length, ...newRanges)}
          close={() => setSheet(null)}
        />
      )}
      {typeof sheet === 'number' && (
        <CartonRangeSheet
          title={selectedRange ? formatRangeTitle(selectedRange) : t('packing.newRange')}
          colours={[...new Set([...invoice.colours, ...(packingList?.colours ?? [])])]}
          sizes={[...new Set([...invoice.sizes, ...(packingList?.sizes ?? [])])]}
          range={selectedRange}
          template={findFullestRange(ranges)}
          onSave={(range) => replaceRange(sheet, range)}
          onRemove={selectedRange && (() => replaceRange(sheet))}
          close={() => setSheet(null)}
        />
      )}
      {detailsSheet.isOpen && (
        <PackingDetailsSheet details={form.values} onSave={form.setValues} close={detailsSheet.close} />
      )}
    </Screen>
  );
}
