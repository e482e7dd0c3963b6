import Big from 'big.js';
import { t } from 'i18next';

import type { CustomsContractRead } from '@/services/generated';

import { formatPieces, formatQuantity, joinDetails } from './units';

/** The lead time of the server's expiry alert. */
export const CONTRACT_WARNING_DAYS = 30;

/** A material or product line, as screens show it. */
export interface ContractLine {
  key: string;
  /** The fields that name this line in an entry. */
  reference: { materialId: string } | { styleNo: string };
  name: string;
  summary: string;

  remainingText: string;
  isBalanced: boolean;
  percent: number;
}

function describeBalance(qty: string | number, remainingQty: string | number) {
  const percent = Big(qty).minus(remainingQty).times(100).div(qty).toNumber();
  return { isBalanced: Big(remainingQty).eq(0), percent };
}

export function listMaterialLines(contract: CustomsContractRead): ContractLine[] {
  return contract.materialAllowances.map(
    ({ materialId, materialName, unit, qty, usedQty, disposedQty, remainingQty }) => ({
      key: `material:${materialId}`,
      reference: { materialId },
      name: materialName,
      summary: joinDetails(
        t('customs.allowed', { qty: formatQuantity(qty, unit) }),
        t('customs.used', { qty: formatQuantity(usedQty, unit) }),
        Big(disposedQty).gt(0) && t('customs.disposed', { qty: formatQuantity(disposedQty, unit) }),
      ),
      remainingText: t('customs.remaining', { qty: formatQuantity(remainingQty, unit) }),
      ...describeBalance(qty, remainingQty),
    }),
  );
}

export function listProductLines(contract: CustomsContractRead): ContractLine[] {
  return contract.productAllowances.map(({ styleNo, qty, exportedQty, remainingQty }) => ({
    key: `product:${styleNo}`,
    reference: { styleNo },
    name: styleNo,
    summary: joinDetails(
      t('customs.allowed', { qty: formatPieces(qty) }),
      t('customs.exported', { qty: formatPieces(exportedQty) }),
    ),
    remainingText: t('customs.remaining', { qty: formatPieces(remainingQty) }),
    ...describeBalance(qty, remainingQty),
  }));
}

export function listContractLines(contract: CustomsContractRead): ContractLine[] {
  return [...listMaterialLines(contract), ...listProductLines(contract)];
}
