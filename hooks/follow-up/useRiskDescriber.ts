import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { describeRisk, type Risk } from '@/lib/risks';

/** Returns `describeRisk` with colour names in the interface language. */
export function useRiskDescriber(): (risk: Risk) => string {
  const describeColour = useColourDisplay();
  return (risk) =>
    describeRisk(
      'colours' in risk ? { ...risk, colours: risk.colours.map((name) => describeColour(name).label) } : risk,
    );
}
