import type { Translation } from '../../types';
import type * as en from '../en/printouts';

export const printouts: Translation<typeof en.printouts> = {
  proforma: '形式发票',
  statusReport: '进度报告',
  purchaseOrder: '采购单',
  sharePdf: '分享 PDF',
  completeProfile: '请填写公司英文名称和地址，用于单据抬头。',
  askToCompleteProfile: '请管理员填写公司英文名称和地址。',
};
