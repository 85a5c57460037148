import { GUIDELINES } from './sessionModel';

/** Countries whose council belongs to the European Resuscitation Council, or that presumably follow a neighbor or parent state that does. */
// prettier-ignore
export const ERC_COUNTRY_CODES = [
  'AD', 'AL', 'AT', 'AX', 'BA', 'BE', 'BG', 'BL', 'CY', 'CZ', 'DE', 'DK', 'EE', 'EG', 'ES', 'FI', 'FO', 'FR', 'GB', 'GF', 'GG',
  'GI', 'GL', 'GP', 'GR', 'HR', 'HU', 'IM', 'IS', 'IT', 'JE', 'LI', 'LT', 'LU', 'LV', 'MC', 'MD', 'ME', 'MF', 'MK', 'MQ', 'MT',
  'NC', 'NL', 'NO', 'PF', 'PL', 'PM', 'PT', 'RE', 'RO', 'RS', 'SE', 'SI', 'SJ', 'SK', 'SM', 'TR', 'VA', 'WF', 'XK', 'YT',
];

export const GUIDELINE_OPTIONS = [
  { value: null, label: 'Automatic', icon: 'globe', description: 'ERC in most of Europe, AHA elsewhere.' },
  { value: GUIDELINES.aha, label: 'AHA', icon: 'heart', description: 'American Heart Association. Pushes come first at every age.' },
  {
    value: GUIDELINES.erc,
    label: 'ERC',
    icon: 'wind',
    description: 'European Resuscitation Council. Children and infants get 5 breaths first.',
  },
];
