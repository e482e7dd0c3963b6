import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { usePlanParams } from '@/hooks/sales-plan/useSalesPlan';
import { formatPeriod } from '@/lib/dates';
import { shiftPeriod } from '@/lib/periods';
import { spacing } from '@/lib/tokens';

/** Moves the route's period to the same month of another year. */
export function YearSelector() {
  const { t } = useTranslation();
  const { period } = usePlanParams();
  const shiftYear = (yearCount: number) => router.setParams({ period: shiftPeriod(period, 12 * yearCount) });
  return (
    <Row justify="center" style={{ marginBottom: -spacing.sm, marginTop: -spacing.xs }}>
      <IconButton
        icon="chevron-left"
        color="secondary"
        label={t('calendar.previousYear')}
        onPress={() => shiftYear(-1)}
      />
      <Text variant="title">{formatPeriod(period, 'year')}</Text>
      <IconButton icon="chevron-right" color="secondary" label={t('calendar.nextYear')} onPress={() => shiftYear(1)} />
    </Row>
  );
}
