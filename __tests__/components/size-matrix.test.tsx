import { act, fireEvent, screen } from '@testing-library/react-native';

import { MatrixFormScreen } from '@/components/orders/MatrixFormScreen';
import type { DescribeCell } from '@/components/orders/SizeMatrixCell';
import { SizeMatrixEditor } from '@/components/orders/SizeMatrixEditor';
import { SizeMatrixTable } from '@/components/orders/SizeMatrixTable';
import type { FormStatus } from '@/hooks/useForm';
import { useSizeMatrix } from '@/hooks/useSizeMatrix';

import { renderWithProviders } from '../support/render';

type MatrixOptions = Parameters<typeof useSizeMatrix>[0];

const IDLE_FORM: FormStatus = {
  isDirty: false,
  isSubmitting: false,
  isLocked: false,
  errorMessage: undefined,
  submit: () => undefined,
};
const AXES = { colours: ['Navy', 'White'], sizes: ['S', 'M'] };
const NAVY_LINES = [
  { colour: 'Navy', size: 'S', qty: 100 },
  { colour: 'Navy', size: 'M', qty: 250 },
];

function MatrixForm({
  options,
  describeCell,
  onRender,
}: {
  options: MatrixOptions;
  describeCell?: DescribeCell;
  onRender?: () => void;
}) {
  const matrix = useSizeMatrix(options);
  onRender?.();
  return (
    <MatrixFormScreen matrix={matrix} form={IDLE_FORM} title="Quantities">
      <SizeMatrixEditor matrix={matrix} describeCell={describeCell} />
    </MatrixFormScreen>
  );
}

async function pressLabels(...labels: string[]) {
  for (const label of labels) await act(async () => fireEvent.press(screen.getByLabelText(label)));
}

function expectQty(cellLabel: string, qty: number) {
  expect(screen.getByLabelText(cellLabel)).toHaveAccessibilityValue({ text: String(qty) });
}

function generateNames(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index + 1}`);
}

describe('SizeMatrixEditor', () => {
  it('replaces the quantity of a cell with the digits typed', async () => {
    await renderWithProviders(<MatrixForm options={{ ...AXES, lines: NAVY_LINES }} />);

    await pressLabels('Navy S', '1', '2', '00');

    expectQty('Navy S', 1200);
  });

  it('deletes the last digit', async () => {
    await renderWithProviders(<MatrixForm options={{ ...AXES, lines: NAVY_LINES }} />);

    await pressLabels('Navy M', 'Delete digit');

    expectQty('Navy M', 25);
  });

  it('updates the total of the colour', async () => {
    await renderWithProviders(<MatrixForm options={{ ...AXES, lines: NAVY_LINES }} />);

    await pressLabels('Navy S', '7');

    expect(screen.getByText('257 pcs')).toBeOnTheScreen();
  });

  it('moves from the last size to the next colour', async () => {
    await renderWithProviders(<MatrixForm options={AXES} />);

    await pressLabels('Navy M', 'Next cell');

    expect(screen.getByLabelText('White S')).toBeSelected();
  });

  it('skips cells that are not editable', async () => {
    await renderWithProviders(
      <MatrixForm
        options={{
          ...AXES,
          editableCells: [
            { colour: 'Navy', size: 'S' },
            { colour: 'White', size: 'M' },
          ],
        }}
      />,
    );

    await pressLabels('Navy S', 'Next cell');

    expect(screen.getByLabelText('White M')).toBeSelected();
  });

  it('hides the keypad after the last cell', async () => {
    await renderWithProviders(<MatrixForm options={AXES} />);

    await pressLabels('White M', 'Next cell');

    expect(screen.queryByLabelText('Quantity keypad')).toBeNull();
  });

  it('copies the row above', async () => {
    await renderWithProviders(<MatrixForm options={{ ...AXES, lines: NAVY_LINES }} />);

    await pressLabels('White S', 'Copy row above');

    expectQty('White S', 100);
    expectQty('White M', 250);
  });

  it('asks before leaving with an edited quantity', async () => {
    await renderWithProviders(<MatrixForm options={AXES} />);

    await pressLabels('Navy S', '5', 'Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('edits the last of 40 sizes', async () => {
    await renderWithProviders(<MatrixForm options={{ colours: ['Navy'], sizes: generateNames('W', 40) }} />);

    await pressLabels('Navy W40', '9');

    expectQty('Navy W40', 9);
  });

  it('re-renders one cell of a 20 × 12 matrix per keystroke, and not the form', async () => {
    // Every render of a cell calls describeCell once.
    const describeCell = jest.fn();
    const onRender = jest.fn();
    const options = { colours: generateNames('C', 20), sizes: generateNames('S', 12) };
    await renderWithProviders(<MatrixForm options={options} describeCell={describeCell} onRender={onRender} />);
    await pressLabels('C7 S5');
    describeCell.mockClear();
    onRender.mockClear();

    await pressLabels('4');

    expect(describeCell.mock.calls).toEqual([[{ colour: 'C7', size: 'S5' }, 4]]);
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('SizeMatrixTable', () => {
  it('shows the totals of each colour, each size and the whole', async () => {
    await renderWithProviders(
      <SizeMatrixTable {...AXES} lines={[...NAVY_LINES, { colour: 'White', size: 'M', qty: 1000 }]} />,
    );

    for (const total of ['350', '1,250', '1,350']) expect(screen.getByText(total)).toBeOnTheScreen();
  });
});
