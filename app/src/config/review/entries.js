/* The wording of timeline entries, which Session Detail, the Log and the handover share. */
import { formatCount, formatEstimate, formatShortDuration } from '../../helpers/format';
import { describeRatio, describeRescuers } from '../protocolLabels';
import { PROTOCOLS } from '../protocols';
import { VENTILATION_MODES, VIEW_MODES } from '../sessionModel';
import { ENTRY_TYPES } from './model';

export const AED_OUTCOME_MISSING = 'AED outcome not recorded';
export const END_MISSING = 'End not recorded';

export const describePause = ({ durationMs, isEstimate }) => formatEstimate(formatShortDuration(durationMs), isEstimate);

/** The guided view asks only whether the person breathes normally, so it never claims a pulse. */
export const describeCirculation = ({ viewMode }) => (viewMode === VIEW_MODES.pro ? 'Pulse back' : 'Breathing normally');

const describeVentilation = (protocol) =>
  protocol.ventilationMode === VENTILATION_MODES.advancedAirway ? 'advanced airway' : describeRatio(protocol);

const listProtocolLabels = (protocol) => [
  PROTOCOLS[protocol.ageGroup].label.toLowerCase(),
  describeRescuers(protocol.rescuers),
  describeVentilation(protocol),
];

const describeProtocolChange = (entry) => {
  const previousLabels = listProtocolLabels(entry.previousProtocol);
  const changedLabels = listProtocolLabels(entry).filter((label) => !previousLabels.includes(label));
  return `Changed to ${changedLabels.join(', ')}`;
};

const describeOffChestTime = ({ offChestPause }) =>
  offChestPause ? { detail: `${describePause(offChestPause)} off chest`, isWarning: offChestPause.isOverLimit } : {};

const describeShock = (entry) => {
  const label = entry.isUndone ? 'Shock' : `Shock ${entry.shockNumber}`;
  const timing = entry.isLoggedLate ? { detail: 'logged late, time not recorded' } : describeOffChestTime(entry);
  return { icon: 'zap', label, ...timing };
};

const DESCRIPTIONS = {
  [ENTRY_TYPES.start]: ({ protocol }) => ({ icon: 'play', label: 'CPR started', detail: protocol && describeVentilation(protocol) }),
  [ENTRY_TYPES.cycleEnd]: ({ cycleCount, isEstimate }) => ({
    icon: 'repeat',
    label: formatEstimate(`${formatCount(cycleCount, 'cycle')} completed`, isEstimate),
  }),
  [ENTRY_TYPES.protocol]: (entry) => ({ icon: 'sliders', label: describeProtocolChange(entry) }),
  [ENTRY_TYPES.pause]: ({ durationMs }) => ({ icon: 'pause', label: `Paused for ${formatShortDuration(durationMs)}` }),
  [ENTRY_TYPES.interruption]: ({ durationMs }) => ({ icon: 'eye-off', label: `Not recorded for ${formatShortDuration(durationMs)}` }),
  [ENTRY_TYPES.aedArrived]: () => ({ icon: 'briefcase', label: 'AED arrived' }),
  [ENTRY_TYPES.aedAnalysis]: ({ hasOutcome }) =>
    hasOutcome ? { icon: 'activity', label: 'AED analysed' } : { icon: 'help-circle', label: AED_OUTCOME_MISSING },
  [ENTRY_TYPES.shock]: describeShock,
  [ENTRY_TYPES.noShock]: (entry) => ({ icon: 'zap-off', label: 'No shock advised', ...describeOffChestTime(entry) }),
  [ENTRY_TYPES.rosc]: (entry) => ({ icon: 'heart', label: describeCirculation(entry) }),
  [ENTRY_TYPES.rearrest]: () => ({ icon: 'rotate-ccw', label: 'CPR restarted' }),
  [ENTRY_TYPES.end]: ({ isInCirculation }) => ({ icon: 'square', label: isInCirculation ? 'Session ended' : 'CPR ended' }),
  [ENTRY_TYPES.unrecordedEnd]: () => ({ icon: 'help-circle', label: END_MISSING, detail: 'the record stops here' }),
};

/** Returns the `icon` and `label` of a timeline entry, and its `detail` if it has one. `isWarning` marks a detail over a limit. */
export const describeEntry = (entry) => {
  const description = DESCRIPTIONS[entry.type](entry);
  return entry.isUndone ? { ...description, detail: 'undone' } : description;
};
