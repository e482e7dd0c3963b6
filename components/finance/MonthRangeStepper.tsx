import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { formatPeriod } from '@/lib/dates';
import { shiftPeriod } from '@/lib/periods';
import { spacing } from '@/lib/tokens';

const MONTH_COUNT = 12;

/** Shows the twelve months that end with `endPeriod`, and moves them by a year. */
export function MonthRangeStepper({
  endPeriod,
  onChange,
}: {
  endPeriod: string;
  onChange: (endPeriod: string) => void;
}) {
  const { t } = useTranslation();
  const first = formatPeriod(shiftPeriod(endPeriod, 1 - MONTH_COUNT));
  return (
    <Row gap="none" style={{ marginVertical: -spacing.sm, marginHorizontal: -spacing.md }}>
      <IconButton
        icon="menu-left"
        label={t('reports.earlier')}
        onPress={() => onChange(shiftPeriod(endPeriod, -MONTH_COUNT))}
      />
      <Text weight="medium" align="center" flex>
        {t('reports.range', { first, last: formatPeriod(endPeriod) })}
      </Text>
      <IconButton
        icon="menu-right"
        label={t('reports.later')}
        onPress={() => onChange(shiftPeriod(endPeriod, MONTH_COUNT))}
      />
    </Row>
  );
}
