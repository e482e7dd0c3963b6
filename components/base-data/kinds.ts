import type { IconName } from '@/components/common/Icon';

export const BASE_DATA_ICONS = {
  customer: 'storefront-outline',
  supplier: 'truck-outline',
  material: 'layers-outline',
  size: 'ruler',
  colour: 'palette-outline',
  workshop: 'factory',
  worker: 'account-hard-hat-outline',
} as const satisfies Record<string, IconName>;

export type BaseDataKind = keyof typeof BASE_DATA_ICONS;
