/**
 * The editing state of a size matrix. It lives in its own store rather than in the form, so that a keystroke
 * re-renders only the components that select the changed cell or a total.
 */
import { useMemo, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import {
  appendDigits,
  type Cell,
  getCellKey,
  getCellQty,
  indexQuantities,
  isSameCell,
  listCells,
  listMatrixLines,
  type MatrixAxes,
  type MatrixLine,
  type Quantities,
} from '@/lib/size-matrix';

interface SizeMatrixState extends MatrixAxes {
  quantities: Quantities;
  /** The cell that the keypad edits. The keypad is hidden while it is null. */
  activeCell: Cell | null;
  /** True until the first key after a cell is selected, so that typing replaces its quantity. */
  isReplacing: boolean;
  isDirty: boolean;
}

interface SizeMatrixOptions extends MatrixAxes {
  lines?: readonly MatrixLine[];
  /** Defaults to every cell. */
  editableCells?: readonly Cell[];
}

export interface SizeMatrix {
  store: StoreApi<SizeMatrixState>;
  isEditable: (cell: Cell) => boolean;
  /** Returns the cells that have a quantity. */
  getLines: () => MatrixLine[];
  /** Replaces every quantity. */
  setLines: (lines: readonly MatrixLine[]) => void;
  /** Replaces the quantities of the cells in `lines` only. */
  updateLines: (lines: readonly MatrixLine[]) => void;
  setAxes: (axes: Partial<MatrixAxes>) => void;
  selectCell: (cell: Cell | null) => void;
  /** Selects the next editable cell, or none after the last. */
  selectNextCell: () => void;
  typeDigits: (digits: string) => void;
  deleteDigit: () => void;
  /** Copies the row above the active cell into its row, and selects the next row. */
  copyRowAbove: () => void;
  markSaved: () => void;
}

function createSizeMatrix({ colours, sizes, lines = [], editableCells }: SizeMatrixOptions): SizeMatrix {
  const store = createStore<SizeMatrixState>(() => ({
    colours,
    sizes,
    quantities: indexQuantities(lines),
    activeCell: null,
    isReplacing: false,
    isDirty: false,
  }));
  const editableKeys = editableCells && new Set(editableCells.map(getCellKey));

  function isEditable(cell: Cell): boolean {
    return editableKeys?.has(getCellKey(cell)) ?? true;
  }

  function updateLines(changedLines: readonly MatrixLine[]): void {
    const quantities = { ...store.getState().quantities, ...indexQuantities(changedLines.filter(isEditable)) };
    store.setState({ quantities, isReplacing: false, isDirty: true });
  }

  function selectCell(activeCell: Cell | null): void {
    store.setState({ activeCell, isReplacing: true });
  }

  function selectCellAfter(previousCell: Cell | null): void {
    const cells = listCells(store.getState());
    const index = cells.findIndex((cell) => isSameCell(cell, previousCell));
    selectCell(cells.slice(index + 1).find(isEditable) ?? null);
  }

  function editActiveCell(calculateQty: (qty: number, isReplacing: boolean) => number): void {
    const { activeCell, quantities, isReplacing } = store.getState();
    if (activeCell)
      updateLines([{ ...activeCell, qty: calculateQty(getCellQty(quantities, activeCell), isReplacing) }]);
  }

  function copyRowAbove(): void {
    const { activeCell, quantities, ...axes } = store.getState();
    const colourAbove = activeCell && axes.colours[axes.colours.indexOf(activeCell.colour) - 1];
    if (!activeCell || !colourAbove) return;
    const row = listCells({ colours: [activeCell.colour], sizes: axes.sizes });
    updateLines(row.map((cell) => ({ ...cell, qty: getCellQty(quantities, { ...cell, colour: colourAbove }) })));
    selectCellAfter(row.at(-1) ?? null);
  }

  function setAxes(changes: Partial<MatrixAxes>): void {
    const state = { ...store.getState(), ...changes };
    const quantities = indexQuantities(listMatrixLines(state, state.quantities));
    store.setState({ ...changes, quantities, activeCell: null, isDirty: true });
  }

  return {
    store,
    isEditable,
    getLines: () => listMatrixLines(store.getState(), store.getState().quantities),
    setLines: (newLines) => store.setState({ quantities: indexQuantities(newLines), isDirty: true }),
    updateLines,
    setAxes,
    selectCell,
    selectNextCell: () => selectCellAfter(store.getState().activeCell),
    typeDigits: (digits) => editActiveCell((qty, isReplacing) => appendDigits(isReplacing ? 0 : qty, digits)),
    deleteDigit: () => editActiveCell((qty) => Math.floor(qty / 10)),
    copyRowAbove,
    markSaved: () => store.setState({ isDirty: false }),
  };
}

/** Creates the matrix once; later changes of `options` are ignored. The caller does not re-render on edits. */
export function useSizeMatrix(options: SizeMatrixOptions): SizeMatrix {
  const [matrix] = useState(() => createSizeMatrix(options));
  return matrix;
}

export function useMatrixAxes({ store }: SizeMatrix): MatrixAxes {
  const colours = useStore(store, (state) => state.colours);
  const sizes = useStore(store, (state) => state.sizes);
  return useMemo(() => ({ colours, sizes }), [colours, sizes]);
}

/** Re-renders on every keystroke, so call it in a small component such as a total. */
export function useMatrixLines(matrix: SizeMatrix): MatrixLine[] {
  const axes = useMatrixAxes(matrix);
  const quantities = useStore(matrix.store, (state) => state.quantities);
  return useMemo(() => listMatrixLines(axes, quantities), [axes, quantities]);
}
