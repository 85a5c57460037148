import { EVENT_TYPES, PACES } from '../../config/sessionModel';
import { classifyRate } from '../rate';

const addCompression = (totals, { at, value: rate }) => ({
  ...totals,
  compressionCount: totals.compressionCount + 1,
  ratedCount: totals.ratedCount + (rate === null ? 0 : 1),
  rateSum: totals.rateSum + (rate ?? 0),
  inTargetCount: totals.inTargetCount + (classifyRate(rate) === PACES.good ? 1 : 0),
  lastCompressionMs: at,
});

const addPacedInterval = (totals, { value: beatCount, isCycle }) => ({
  ...totals,
  pacedBeatCount: totals.pacedBeatCount + beatCount,
  pacedCycleCount: totals.pacedCycleCount + (isCycle ? 1 : 0),
});

export const addEventToTotals = (totals, event) => {
  switch (event.type) {
    case EVENT_TYPES.compression:
      return addCompression(totals, event);
    case EVENT_TYPES.paced:
      return addPacedInterval(totals, event);
    case EVENT_TYPES.cycleEnd:
      return { ...totals, cycleCount: totals.cycleCount + 1 };
    case EVENT_TYPES.aedAnalysis:
      return { ...totals, analysisCount: totals.analysisCount + 1 };
    case EVENT_TYPES.shock:
      return { ...totals, shockCount: totals.shockCount + 1 };
    case EVENT_TYPES.undo:
      return event.targetType === EVENT_TYPES.shock ? { ...totals, shockCount: totals.shockCount - 1 } : totals;
    default:
      return totals;
  }
};
