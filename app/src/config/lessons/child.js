import { PROTOCOLS } from '../protocols';

export const CHILD_LESSONS = [
  {
    topic: 'hands',
    subtitle: PROTOCOLS.child.handText,
    images: [
      { name: 'hands-child', caption: 'The heel of one hand on the centre of the chest, with the fingers lifted off the ribs.' },
      { name: 'push-child', caption: 'Arm straight, shoulder above your hand.' },
      { name: 'check-child', caption: 'Before you start, tap their shoulders and call to them. Check for 10 seconds at most.' },
    ],
    steps: [
      'If the child does not respond and is not breathing normally, **call for help on speaker**. Gasping is not breathing.',
      'Lay the child on their back, on something firm.',
      'Put the **heel of one hand** on the lower half of the breastbone, with your fingers lifted.',
      'For a big child, or if one hand is not enough, put your other hand on top.',
    ],
    reason: 'Children come in many sizes. Reaching the right depth matters more than the number of hands you use.',
    mistakes: [
      'Pushing too low, on the belly.',
      'Staying with one hand when the chest barely moves.',
      'Leaving to get help first. Alone with no phone, give five cycles of CPR before you go.',
    ],
  },
  {
    topic: 'depth',
    subtitle: 'About 5 cm, a third of the chest',
    images: [{ name: 'depth-child', caption: 'The chest goes down about 5 cm, then all the way back up.' }],
    steps: [
      'Push down at least a third of the depth of the chest, about **5 cm (2 in)**.',
      'Keep your arm straight, and let the chest rise fully after each push.',
      'Use the same pace as for an adult, **100 to 120 pushes a minute**.',
      'Keep every break under 10 seconds.',
    ],
    reason: 'A child’s heart needs a firm squeeze to move blood. A third of the chest is deeper than most people expect.',
    mistakes: [
      'Holding back because the child is small.',
      'Resting your weight on the chest between pushes.',
      'Rushing, so that the heart has no time to fill.',
    ],
  },
  {
    topic: 'breathing',
    subtitle: 'Breaths matter for children',
    images: [{ name: 'breaths-child', caption: 'Head tilted back, chin lifted, nose pinched.' }],
    steps: [
      'Give breaths after **30 pushes** if you are alone, or after **15** with two rescuers.',
      'Tilt the child’s head back and lift the chin.',
      'Pinch the nose and seal your mouth over the child’s mouth.',
      'Give **2 breaths** of about a second each. Stop blowing when the chest rises.',
      'Go straight back to pushing.',
    ],
    reason:
      'A child’s heart often stops for lack of oxygen, so breaths matter. If you cannot give them, pushes alone are still far better than nothing.',
    mistakes: ['Skipping breaths that you could give.', 'Giving a full adult breath.', 'Breaking off the pushes for more than 10 seconds.'],
    guidelineNote:
      'European guidance starts with 5 breaths for every child, also after drowning. Where that guidance applies, the app counts them with you. You can change this under Guidelines in Settings.',
  },
  {
    topic: 'aed',
    subtitle: 'Front and back under about 8 years',
    images: [
      { name: 'aed-power', caption: 'Switch the AED on first. Its voice tells you what to do.' },
      { name: 'pads-child', caption: 'Under about 8 years: one pad on the chest, one between the shoulder blades.' },
      { name: 'aed-analyse', caption: 'Nobody touches the child while the AED analyses or shocks.' },
    ],
    steps: [
      '**Switch the AED on and follow its voice.** Uncover the child’s chest and dry it.',
      'Under about 8 years or 25 kg, use **child pads or child mode**. If there are none, use adult pads.',
      'Stick one pad on the **front of the chest** and one **between the shoulder blades**. For a larger child, place them as for an adult.',
      'Keep everyone clear while it analyses or shocks, then **push again at once**.',
    ],
    reason: 'Children can need a shock too. Child pads lower the energy, but an adult shock is better than none.',
    mistakes: [
      'Waiting for child pads to be found.',
      'Letting the two pads touch.',
      'Leaving the child alone to fetch an AED. The call and CPR come first.',
    ],
  },
];
