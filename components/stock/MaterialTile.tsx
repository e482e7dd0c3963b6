import { IconTile } from '@/components/common/Icon';
import type { MaterialKind } from '@/services/generated';

export function MaterialTile({ kind, isLowStock, size }: { kind: MaterialKind; isLowStock: boolean; size?: number }) {
  const icon = kind === 'fabric' ? 'texture-box' : 'tag-outline';
  return <IconTile name={icon} tone={isLowStock ? 'danger' : 'brand'} size={size} />;
}
