import { Chip, ChipGroup } from '@/components/common/Chip';

/** A suggested value under a field, which one tap enters. */
export function FillChip({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <ChipGroup>
      <Chip icon="arrow-up-left" label={label} onPress={onPress} />
    </ChipGroup>
  );
}
