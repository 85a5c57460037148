import { SEGMENT_KINDS } from '../../config/review/model';

/** The `color` of each kind of segment is a key of the theme. The order is that of the legend. */
export const STRIP_STYLES = {
  [SEGMENT_KINDS.measured]: { label: 'Pushing', color: 'primary', opacity: 1 },
  [SEGMENT_KINDS.paced]: { label: 'Paced', color: 'success', opacity: 0.45 },
  [SEGMENT_KINDS.pause]: { label: 'Pause over 10 s', color: 'danger', opacity: 1 },
  [SEGMENT_KINDS.circulation]: { label: 'Pulse', color: 'info', opacity: 0.7 },
  [SEGMENT_KINDS.unrecorded]: { label: 'Not recorded', color: 'outline', opacity: 1, isThin: true },
};

/** The opening and a short pause are gaps in the strip. */
export const isDrawnInStrip = (segment) => (segment.kind === SEGMENT_KINDS.pause ? segment.isOverLimit : segment.kind in STRIP_STYLES);
