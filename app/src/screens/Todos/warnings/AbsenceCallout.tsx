import type { DayCheck } from '@groupware/core/todos';
import { useQuery } from '@tanstack/react-query';
import { dayWarningsQuery } from '../../../api/todoWarnings';
import { WarningsCallout } from './PlanCallout';

/** Says who of these people is on leave on any of these days. Draws nothing otherwise. */
export function AbsenceCallout(check: DayCheck) {
  const { data = [] } = useQuery(dayWarningsQuery(check));
  const warnings = data
    .filter(({ absences }) => absences.length > 0)
    .map((warning) => ({ ...warning, holiday: null, past: null, plan: 0 }));
  return warnings.length > 0 && <WarningsCallout warnings={warnings} />;
}
