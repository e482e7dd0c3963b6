import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { shiftPeriod } from '@/lib/periods';
import { spacing } from '@/lib/tokens';

import { formatShortPeriod } from './short-period';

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
  const first = formatShortPeriod(shiftPeriod(endPeriod, 1 - MONTH_COUNT));
  return (
    <Row gap="none" style={{ marginVertical: -spacing.sm, marginHorizontal: -spacing.md }}>
      <IconButton
        icon="menu-left"
        label={t('reports.earlier')}
        onPress={() => onChange(shiftPeriod(endPeriod, -MONTH_COUNT))}
      />
      <Text weight="medium" align="center" flex>
        {t('reports.range', { first, last: formatShortPeriod(endPeriod) })}
      </Text>
      <IconButton
        icon="menu-right"
        label={t('reports.later')}
        onPress={() => onChange(shiftPeriod(endPeriod, MONTH_COUNT))}
      />
    </Row>
  );
}
