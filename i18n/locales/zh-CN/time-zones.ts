import type { Translation } from '../../types';
import type * as en from '../en/time-zones';

export const timeZones: Translation<typeof en.timeZones> = {
  shanghai: '北京、上海',
  hongKong: '香港',
  taipei: '台北',
  hoChiMinh: '胡志明市',
  phnomPenh: '金边',
  jakarta: '雅加达',
  yangon: '仰光',
  dhaka: '达卡',
  kolkata: '德里、加尔各答',
  karachi: '卡拉奇',
  tokyo: '东京',
  dubai: '迪拜',
  istanbul: '伊斯坦布尔',
  cairo: '开罗',
  berlin: '柏林、巴黎',
  london: '伦敦',
  newYork: '纽约',
  losAngeles: '洛杉矶',
  sydney: '悉尼',
};
