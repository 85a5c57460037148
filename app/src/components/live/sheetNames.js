export const SHEET_NAMES = { end: 'end', log: 'log', options: 'options' };
