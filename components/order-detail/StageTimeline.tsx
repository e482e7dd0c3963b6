import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ScrollableRow } from '@/components/common/ScrollableRow';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import { buildStageTimeline, type TimelineStep } from '@/lib/stage-timeline';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { OrderRead } from '@/services/generated';

// The largest scale at which five labels fit a 320-point screen without scrolling.
const MAX_FONT_SCALE = 1.1;

const MARKER_STYLES = {
  done: { fill: 'success', border: 'success', icon: 'check' },
  current: { fill: 'brand', border: 'text', icon: null },
  upcoming: { fill: 'card', border: 'border', icon: null },
  cancelled: { fill: 'danger', border: 'danger', icon: 'close' },
} as const;

/** Half of the line between two markers. It is coloured once the later of the two, `step`, is reached. */
function Connector({ step }: { step: TimelineStep | undefined }) {
  const colors = useColors();
  const backgroundColor = step && (step.state === 'upcoming' ? colors.divider : colors.success);
  return <View style={[styles.connector, { backgroundColor }]} />;
}

function Marker({ state }: Pick<TimelineStep, 'state'>) {
  const colors = useColors();
  const { fill, border, icon } = MARKER_STYLES[state];
  return (
    <View style={[styles.marker, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      {icon && <Icon name={icon} size={14} color="card" />}
    </View>
  );
}

export function StageTimeline({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const steps = buildStageTimeline(order);
  return (
    <Card style={styles.card}>
      <ScrollableRow activeIndex={steps.findLastIndex((step) => step.state !== 'upcoming')}>
        {steps.map((step, index) => {
          const { stage, state, date } = step;
          const label = t(`orderDetail.timeline.${stage}`);
          // Without the year, which five columns have no room for.
          const dateText = date && format(parseISO(date), t('formats.day'));
          return (
            <View
              key={stage}
              accessible
              aria-label={joinDetails(label, t(`orderDetail.stepStates.${state}`), dateText)}
              style={styles.step}
            >
              <Row gap="none" style={styles.track}>
                <Connector step={index > 0 ? step : undefined} />
                <Marker state={state} />
                <Connector step={steps[index + 1]} />
              </Row>
              <Text
                variant="caption"
                color={state === 'upcoming' ? 'secondary' : 'text'}
                weight={state === 'current' ? 'semibold' : 'regular'}
                align="center"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
              {dateText ? (
                <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.date}>
                  {dateText}
                </Text>
              ) : null}
            </View>
          );
        })}
      </ScrollableRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: 14 },
  step: { flexGrow: 1, minWidth: 44 },
  label: { paddingHorizontal: 2 },
  track: { marginBottom: spacing.xs },
  connector: { flex: 1, height: 2 },
  marker: { width: 22, height: 22, borderRadius: 11, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  date: { paddingHorizontal: 2, fontSize: 11 },
});
