import { PACES } from '../../config/sessionModel';

export const PACE_STYLES = {
  [PACES.slow]: { label: 'Faster', icon: 'chevrons-up', color: 'warning' },
  [PACES.good]: { label: 'Good pace', icon: 'check', color: 'success' },
  [PACES.fast]: { label: 'Slower', icon: 'chevrons-down', color: 'warning' },
};
