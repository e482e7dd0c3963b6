import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { usePlanParams } from '@/hooks/sales-plan/useSalesPlan';
import { spacing } from '@/lib/tokens';

/** Moves the route's period to the same month of another year. */
export function YearSelector() {
  const { t } = useTranslation();
  const { period, year } = usePlanParams();
  const selectYear = (newYear: number) => router.setParams({ period: `${newYear}${period.slice(4)}` });
  return (
    <Row justify="center" style={{ marginBottom: -spacing.sm, marginTop: -spacing.xs }}>
      <IconButton
        icon="chevron-left"
        color="secondary"
        label={t('salesPlan.previousYear')}
        onPress={() => selectYear(year - 1)}
      />
      <Text variant="title">{t('salesPlan.year', { year })}</Text>
      <IconButton
        icon="chevron-right"
        color="secondary"
        label={t('salesPlan.nextYear')}
        onPress={() => selectYear(year + 1)}
      />
    </Row>
  );
}
