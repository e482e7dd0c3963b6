import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chip';
import type { MaterialKind } from '@/services/generated';

const KINDS: MaterialKind[] = ['fabric', 'trim'];

interface MaterialKindChipsProps {
  /** Null for all kinds. */
  value: MaterialKind | null;
  onChange: (kind: MaterialKind | null) => void;
}

export function MaterialKindChips({ value, onChange }: MaterialKindChipsProps) {
  const { t } = useTranslation();
  return KINDS.map((kind) => (
    <Chip
      key={kind}
      label={t(`baseData.materialKinds.${kind}`)}
      isSelected={kind === value}
      onPress={() => onChange(kind === value ? null : kind)}
    />
  ));
}
