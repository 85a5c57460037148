import { PROTOCOLS } from '../protocols';

export const ADULT_LESSONS = [
  {
    topic: 'hands',
    subtitle: PROTOCOLS.adult.handText,
    images: [
      { name: 'hands-adult', caption: 'Two hands, stacked on the centre of the chest, with the fingers lifted off the ribs.' },
      { name: 'push-adult', caption: 'Elbows straight, shoulders above your hands.' },
      { name: 'check-adult', caption: 'Before you start, tap their shoulders and shout. Check for 10 seconds at most.' },
    ],
    steps: [
      'If they do not respond and are not breathing normally, **call for help on speaker**. Gasping is not breathing.',
      'Lay them on their back and kneel beside their chest.',
      'Put the heel of one hand on the **lower half of the breastbone**, in the centre of the chest.',
      'Put your other hand on top. Lace your fingers and lift them off the ribs.',
      'Straighten your elbows and bring your shoulders above your hands.',
    ],
    reason:
      'The heart lies behind the breastbone. Pushing straight down there moves blood to the brain, and lets your body weight do the work.',
    mistakes: [
      'Waiting to be sure. If in doubt, start: harm is unlikely.',
      'Pushing on the ribs or the belly.',
      'Bending the elbows, which soon tires your arms.',
    ],
  },
  {
    topic: 'depth',
    subtitle: '5 to 6 cm, with the beat',
    images: [{ name: 'depth-adult', caption: 'The chest goes down 5 to 6 cm, then all the way back up.' }],
    steps: [
      'Push straight down **5–6 cm (2–2.4 in)**.',
      'Let the chest come all the way back up, with your hands still in place.',
      'Keep a steady **100 to 120 pushes a minute**.',
      'If someone can help, swap about every 2 minutes.',
    ],
    reason: 'Each push drives blood out of the heart, and each release lets it fill again. Shallow pushes move too little blood.',
    mistakes: ['Pushing gently for fear of hurting them.', 'Leaning on the chest between pushes.', 'Stopping to feel for a pulse.'],
  },
  {
    topic: 'breathing',
    subtitle: 'Head back, chin up',
    images: [
      { name: 'breaths-adult', caption: 'Head tilted back, chin lifted, nose pinched.' },
      { name: 'give-breath-adult', caption: 'Seal your mouth over theirs. Blow for about a second, until the chest rises.' },
    ],
    steps: [
      'After **30 pushes**, tilt the head back and lift the chin.',
      'Pinch the nose and seal your mouth over theirs.',
      'Give **2 breaths** of about a second each, just until the chest rises.',
      'Push again **within 10 seconds**, even if the breaths did not go in.',
      'If you are untrained or cannot give breaths, keep pushing with no breaks.',
    ],
    reason: 'Breaths top up the oxygen in the blood. But blood only flows while you push, so the break must be short.',
    mistakes: [
      'Blowing too hard or for too long.',
      'Trying again and again while the pushes wait.',
      'Forgetting to lift the chin, which leaves the airway closed.',
    ],
    guidelineNote:
      'If you are alone with an adult, the app starts hands-only. Tap “Add breaths” if you are trained. After drowning, European guidance has trained rescuers give 5 breaths before the first push.',
  },
  {
    topic: 'aed',
    subtitle: 'Right collarbone, left side',
    images: [
      { name: 'aed-power', caption: 'Switch the AED on first. Its voice tells you what to do.' },
      { name: 'pads-adult', caption: 'One pad below their right collarbone, one below their left armpit.' },
      { name: 'pads-adult-female', caption: 'Move a bra aside. Put the pads on bare skin, clear of the breast.' },
      { name: 'aed-clear', caption: 'Nobody touches them while the AED analyses or shocks.' },
    ],
    steps: [
      'Send someone for the AED while you push. **Switch it on and follow its voice.**',
      'Uncover the chest and wipe it dry.',
      'Stick one pad **below their right collarbone**, and one on their left side, **below the armpit**.',
      'Stand clear while it analyses, and shock only if it tells you to.',
      'Shock or no shock, **push again at once**. Leave the pads on.',
    ],
    reason: 'An early shock can bring back a normal heartbeat. The AED checks the rhythm itself, and shocks only when that can help.',
    mistakes: [
      'Using child pads on an adult.',
      'Sticking a pad over a medicine patch or the lump of an implant.',
      'Taking “no shock advised” to mean that they have recovered.',
    ],
  },
];
