import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import { buildStageTimeline, type TimelineStep } from '@/lib/stage-timeline';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { OrderRead } from '@/services/generated';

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

/** The stages in a row, or in a column when large text makes the row wrap. */
export function StageTimeline({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const [isVertical, setIsVertical] = useState(false);
  const layout = isVertical ? verticalStyles : horizontalStyles;
  const steps = buildStageTimeline(order);

  function detectWrapping(event: LayoutChangeEvent): void {
    if (event.nativeEvent.layout.y > 0) setIsVertical(true);
  }

  return (
    <Card style={layout.card}>
      <View style={layout.steps}>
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
              onLayout={detectWrapping}
              style={layout.step}
            >
              <View style={layout.track}>
                <Connector step={index > 0 ? step : undefined} />
                <Marker state={state} />
                <Connector step={steps[index + 1]} />
              </View>
              <Text
                variant="caption"
                color={state === 'upcoming' ? 'secondary' : 'text'}
                weight={state === 'current' ? 'semibold' : 'regular'}
                style={layout.label}
              >
                {label}
              </Text>
              {dateText ? (
                <Text variant="caption" style={styles.date}>
                  {dateText}
                </Text>
              ) : null}
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  connector: { flexGrow: 1, width: 2, height: 2 },
  marker: { width: 22, height: 22, borderRadius: 11, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  date: { paddingHorizontal: 2, fontSize: 11 },
});

const horizontalStyles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: 14 },
  steps: { flexDirection: 'row', flexWrap: 'wrap' },
  step: { flexGrow: 1, alignItems: 'center' },
  track: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  label: { paddingHorizontal: 2 },
});

const verticalStyles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  steps: { flexDirection: 'column' },
  step: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  track: { alignSelf: 'stretch', alignItems: 'center' },
  label: { flex: 1 },
});
