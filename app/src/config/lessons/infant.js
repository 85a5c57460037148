import { PROTOCOLS } from '../protocols';

export const INFANT_LESSONS = [
  {
    topic: 'hands',
    subtitle: PROTOCOLS.infant.handText,
    images: [
      { name: 'hands-infant', caption: 'Both thumbs on the breastbone, hands round the chest.' },
      { name: 'push-infant', caption: 'Press straight down with your thumbs only.' },
      { name: 'check-infant', caption: 'To check for a response, tap the sole of a foot. Never shake a baby.' },
    ],
    steps: [
      'If the baby does not respond and is not breathing normally, **call for help on speaker**. Gasping is not breathing.',
      'Lay the baby face up on something firm.',
      'Wrap your hands round the chest, with **both thumbs** on the lower half of the breastbone.',
      'If your hands do not reach round, use the **heel of one hand**.',
    ],
    reason: 'Two thumbs give you the strength to push deep enough, and keep the force on the breastbone.',
    mistakes: [
      'Using two fingers. That older method is no longer advised.',
      'Pressing on the ribs or the belly.',
      'Putting a phone on the baby. Lay it beside you and follow the beat.',
    ],
  },
  {
    topic: 'depth',
    subtitle: 'One third of the chest',
    images: [{ name: 'depth-infant', caption: 'The chest goes down about 4 cm, then all the way back up.' }],
    steps: [
      'Press about **4 cm (1.5 in)**, at least one third of the depth of the chest.',
      'Relax your thumbs after each push, so that the chest comes all the way back up.',
      'Keep to **100 to 120 pushes a minute**, as at every age.',
    ],
    reason: 'A baby’s chest is soft, but light presses do not squeeze the heart. Pressing too little is the greater danger.',
    mistakes: [
      'Pressing too lightly for fear of hurting the baby.',
      'Gripping the chest between pushes.',
      'Going faster because the baby is small.',
    ],
  },
  {
    topic: 'breathing',
    subtitle: 'Cover the mouth and nose',
    images: [{ name: 'breaths-infant', caption: 'Head level, chin lifted. Your mouth covers both the mouth and the nose.' }],
    steps: [
      'Give breaths after **30 pushes** on your own, or after **15** if there are two of you.',
      'Keep the **head level**, with the face pointing straight up, and lift the chin.',
      'Seal your mouth over the baby’s **mouth and nose** together.',
      'Give **2 gentle puffs** of about a second each, just until the chest rises. Then push again.',
    ],
    reason: 'Most babies who need CPR have run short of oxygen. Their lungs are tiny, so a small puff fills them.',
    mistakes: [
      'Tilting the head far back, which can close a baby’s airway.',
      'Blowing hard.',
      'Trying more than twice before pushing again.',
    ],
    guidelineNote:
      'European guidance starts with 5 breaths for every baby, also after drowning. Where that guidance applies, the app counts them with you. You can change this under Guidelines in Settings.',
  },
  {
    topic: 'aed',
    subtitle: 'One pad front, one back',
    images: [
      { name: 'aed-power', caption: 'Switch the AED on first. Its voice tells you what to do.' },
      { name: 'pads-infant', caption: 'One pad on the chest, one between the shoulder blades. They must not touch.' },
      { name: 'aed-analyse', caption: 'Nobody holds or touches the baby while the AED analyses or shocks.' },
    ],
    steps: [
      '**Switch the AED on and follow its voice.** Uncover and dry the baby’s chest and back.',
      'Use **child pads or child mode**. If there are none, use adult pads.',
      'Stick one pad on the **middle of the chest**, a little to the baby’s left, and one **between the shoulder blades**.',
      'Let go of the baby while it analyses or shocks, then **push again at once**.',
    ],
    reason: 'A baby’s chest is too small for two pads side by side. Front and back keeps them apart, with the heart between them.',
    mistakes: [
      'Thinking that a baby is too small for an AED.',
      'Letting the pads touch or overlap.',
      'Holding the baby during the analysis or the shock.',
    ],
  },
];
