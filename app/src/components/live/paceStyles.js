import { getPace } from '../../domain/session/pace';
import { isInBreathBreak } from '../../domain/session/phase';

export const PACE_STYLES = {
  slow: { label: 'Faster', icon: 'chevrons-up', color: 'warning' },
  good: { label: 'Good pace', icon: 'check', color: 'success' },
  fast: { label: 'Slower', icon: 'chevrons-down', color: 'warning' },
};

/** Returns the theme colour of the pad's border and ring, or null if there is neither a breath break nor a rate. */
export const getPadColor = (session) => (isInBreathBreak(session) ? 'info' : (PACE_STYLES[getPace(session)]?.color ?? null));
