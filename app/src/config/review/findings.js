import { formatShortDuration } from '../../helpers/format';
import { FINDING_IDS } from './model';

const PRAISE = { icon: 'check', color: 'success' };

const FINDINGS = {
  [FINDING_IDS.fading]: ({ startRate, endRate }) => ({
    icon: 'trending-down',
    title: 'You slowed down near the end',
    text: `From ${startRate} to ${endRate} a minute. Stay with the beat.`,
  }),
  [FINDING_IDS.uneven]: ({ fastPct, slowPct }) => ({
    icon: 'activity',
    title: 'Your pace was uneven',
    text: `${fastPct}% too fast and ${slowPct}% too slow. Count aloud to keep it even.`,
  }),
  [FINDING_IDS.tooFast]: ({ fastPct, meanRate }) => ({
    icon: 'chevrons-up',
    title: 'You pushed too fast',
    text: `About ${meanRate} a minute for ${fastPct}% of pushes. Let the chest rise fully each time.`,
  }),
  [FINDING_IDS.tooSlow]: ({ slowPct, meanRate }) => ({
    icon: 'chevrons-down',
    title: 'You pushed too slowly',
    text: `About ${meanRate} a minute for ${slowPct}% of pushes. Aim for nearly two a second.`,
  }),
  [FINDING_IDS.steadyRate]: ({ meanRate }) => ({
    ...PRAISE,
    title: 'A good, steady pace',
    text: `${meanRate} a minute on average. Remember how it feels.`,
  }),
  [FINDING_IDS.longPauses]: ({ longestPauseMs, longPauseCount }) => ({
    icon: 'pause',
    title: longPauseCount === 1 ? 'One break was too long' : `${longPauseCount} breaks were too long`,
    text: `Your longest was ${formatShortDuration(longestPauseMs)}. Push again within 10 s.`,
  }),
  [FINDING_IDS.shortPauses]: ({ longestPauseMs }) => ({
    ...PRAISE,
    title: 'Short breaks',
    text: `Your longest was ${formatShortDuration(longestPauseMs)}. The limit is 10 s.`,
  }),
  [FINDING_IDS.noPauses]: () => ({ ...PRAISE, title: 'No breaks', text: 'You never stopped. Keep any break under 10 s.' }),
};

/** Returns the `{ icon, color, title, text }` of a practice finding. */
export const describeFinding = (finding) => ({ color: 'warning', ...FINDINGS[finding.id](finding) });

export const describeProgress = (inTargetPct, previousInTargetPct) => {
  const previousPct = Math.round(previousInTargetPct);
  if (inTargetPct === previousPct) return 'The same as last time';
  return `${inTargetPct > previousPct ? 'Up' : 'Down'} from ${previousPct}% last time`;
};
