import { i18n } from '@/i18n';
import { describeAutomation, getStepName } from '@/lib/milestones';
import { buildOrderListQuery, getShipDateRange, UNSHIPPED_STAGES } from '@/lib/order-filters';
import { describeRisk, getRiskLabel } from '@/lib/risks';

import { buildLateForecastRisk, buildMilestone } from '../fixtures/follow-up';

describe('buildOrderListQuery', () => {
  it('defaults to unshipped orders, earliest first', () => {
    expect(buildOrderListQuery({}, '')).toMatchObject({ stage: UNSHIPPED_STAGES, descending: false });
  });

  it('searches every stage, latest first', () => {
    expect(buildOrderListQuery({}, '45001')).toMatchObject({ stage: undefined, descending: true });
  });

  it('searches within a stage that the user chose', () => {
    expect(buildOrderListQuery({ stage: 'draft' }, '45001').stage).toEqual(['draft']);
  });
});

describe('getShipDateRange', () => {
  it('covers the whole of a shorter next month', () => {
    expect(getShipDateRange('nextMonth', '2028-01-31')).toEqual({
      shipDateFrom: '2028-02-01',
      shipDateTo: '2028-02-29',
    });
  });
});

describe('step texts', () => {
  it('names a custom step as typed', () => {
    expect(getStepName({ code: 'custom', name: 'Fit & wash test' })).toBe('Fit & wash test');
  });

  it.each([
    ['fabric_received', '', 'Skipped “Fabric in-house”'],
    ['custom', 'Fit sample', 'Skipped “Fit sample”'],
  ])('names the %s step in an activity entry', (stepCode, stepName, expectedText) => {
    expect(i18n.t('activityEvents.milestone_skipped', { stepCode, stepName })).toBe(expectedText);
  });

  it('treats the fabric steps as manual when the BOM has no fabric', () => {
    expect(describeAutomation(buildMilestone({ code: 'fabric_received' }), false)).toBeNull();
  });
});

describe('risk texts', () => {
  const nextStep = { code: 'inline_inspection', name: '', plannedDate: '2090-02-19', dueInDays: -2 } as const;

  it('labels the delay as the next step’s when that step causes it', () => {
    expect(getRiskLabel(buildLateForecastRisk(), nextStep)).toBe('2 days late');
  });

  it('labels the delay as the forecast’s when another step causes it', () => {
    expect(getRiskLabel(buildLateForecastRisk({ stepCode: 'fabric_received' }), nextStep)).toBe('Forecast +2 days');
  });

  it('uses the past tense for a step that finished late', () => {
    expect(describeRisk(buildLateForecastRisk({ stepStatus: 'completed' }))).toBe('Inline inspection was 2 days late');
  });
});
