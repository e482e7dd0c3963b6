import { i18n } from '@/i18n';
import { describeAutomation, getStepName } from '@/lib/milestones';
import { describeRisk, getRiskLabel } from '@/lib/risks';

import { buildLateForecastRisk, buildMilestone } from '../fixtures/follow-up';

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
