import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { formatPercent } from '@/lib/numbers';
import { formatQuantity, joinDetails } from '@/lib/units';
import type { BomLineRead } from '@/services/generated';

export function BomLineRow({ line, onPress }: { line: BomLineRead; onPress: () => void }) {
  const { t } = useTranslation();
  const describeColour = useColourDisplay();
  const { material } = line;
  const limits = [...line.colours.map((name) => describeColour(name).label), ...line.sizes];
  return (
    <ListRow
      title={material.name}
      subtitle={joinDetails(
        material.code,
        t(`baseData.materialKinds.${material.kind}`),
        limits.length > 0 && t('bomEditor.limitedTo', { names: limits.join(t('formats.listSeparator')) }),
      )}
      trailing={
        <Column gap="none" align="flex-end">
          <Text weight="semibold" tabular>
            {formatQuantity(line.usagePerPiece, material.unit)}
          </Text>
          <Text variant="caption">{t('bomEditor.wastageValue', { percent: formatPercent(line.wastagePct) })}</Text>
        </Column>
      }
      onPress={onPress}
    />
  );
}
