import { getCycleTarget, PROTOCOLS } from './protocols';
import { VENTILATION_MODES } from './sessionModel';

const MODE_LABELS = { [VENTILATION_MODES.handsOnly]: 'hands-only', [VENTILATION_MODES.advancedAirway]: 'airway in' };

export const describeRatio = ({ ageGroup, rescuers, ventilationMode }) =>
  MODE_LABELS[ventilationMode] ?? `${getCycleTarget({ ageGroup, rescuers })}:${PROTOCOLS[ageGroup].breaths}`;

export const describeRescuers = (rescuers) => (rescuers === 2 ? 'two rescuers' : 'one rescuer');
