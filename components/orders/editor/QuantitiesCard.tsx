import { t as translate } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ColourListSheet, SizeListSheet } from '@/components/samples/NameListFields';
import { type SizeMatrix, useMatrixAxes } from '@/hooks/useSizeMatrix';
import { formatNumber } from '@/lib/numbers';
import { MAX_ORDER_LINES } from '@/lib/order-form';
import { type MatrixAxes, sumQuantities } from '@/lib/size-matrix';
import { spacing } from '@/lib/tokens';
import { formatPieces } from '@/lib/units';
import { confirmAction, showSnackbar } from '@/services/feedback';

import type { DescribeCell } from '../SizeMatrixCell';
import { SizeMatrixEditor } from '../SizeMatrixEditor';
import { RatioFillSheet } from './RatioFillSheet';

type SheetName = 'colours' | 'sizes' | 'ratio';

/** Returns whether `matrix` has a valid number of lines for an order, and tells the user if it does not. */
export function validateOrderMatrix(matrix: SizeMatrix): boolean {
  const lineCount = matrix.getLines().length;
  if (lineCount === 0) showSnackbar(translate('orderEditor.quantityRequired'));
  if (lineCount > MAX_ORDER_LINES)
    showSnackbar(translate('orderEditor.tooManyLines', { max: formatNumber(MAX_ORDER_LINES) }));
  return lineCount > 0 && lineCount <= MAX_ORDER_LINES;
}

/** The size matrix of an order, with ratio fill and the choice of colours and sizes. */
export function QuantitiesCard({
  title,
  matrix,
  describeCell,
}: {
  title: string;
  matrix: SizeMatrix;
  describeCell?: DescribeCell;
}) {
  const { t } = useTranslation();
  const axes = useMatrixAxes(matrix);
  const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
  const hasCells = axes.colours.length > 0 && axes.sizes.length > 0;
  const closeSheet = () => setOpenSheetName(null);

  function openSheet(name: SheetName): void {
    matrix.selectCell(null);
    setOpenSheetName(name);
  }

  async function changeAxes(changes: Partial<MatrixAxes>): Promise<void> {
    const { quantities } = matrix.store.getState();
    const removedQty = sumQuantities(axes, quantities) - sumQuantities({ ...axes, ...changes }, quantities);
    const removal = {
      title: t('sizeMatrix.removeTitle', { pieces: formatPieces(removedQty) }),
      message: t('sizeMatrix.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    };
    if (removedQty > 0 && !(await confirmAction(removal))) return;
    matrix.setAxes(changes);
  }

  return (
    <Card
      title={title}
      accessory={
        hasCells && <Chip icon="scale-balance" label={t('sizeMatrix.ratioFill')} onPress={() => openSheet('ratio')} />
      }
      style={{ gap: spacing.xs, paddingTop: hasCells ? spacing.sm : spacing.lg, paddingBottom: spacing.xs }}
    >
      {hasCells ? (
        <SizeMatrixEditor matrix={matrix} describeCell={describeCell} />
      ) : (
        <Text variant="secondary">
          {t(axes.colours.length === 0 ? 'sizeMatrix.chooseColours' : 'sizeMatrix.chooseSizes')}
        </Text>
      )}
      <Row gap="lg" wrap style={{ rowGap: 0 }}>
        <Button variant="text" icon="plus" label={t('sizeMatrix.addColour')} onPress={() => openSheet('colours')} />
        <Button variant="text" icon="plus" label={t('sizeMatrix.addSize')} onPress={() => openSheet('sizes')} />
      </Row>
      {openSheetName === 'ratio' && <RatioFillSheet matrix={matrix} close={closeSheet} />}
      <ColourListSheet
        isOpen={openSheetName === 'colours'}
        close={closeSheet}
        value={axes.colours}
        onChange={(colours) => void changeAxes({ colours })}
      />
      <SizeListSheet
        isOpen={openSheetName === 'sizes'}
        close={closeSheet}
        value={axes.sizes}
        onChange={(sizes) => void changeAxes({ sizes })}
      />
    </Card>
  );
}
