import { useServices } from '../../hooks/useServices';
import AppText from '../common/AppText';

const VersionLabel = () => (
  <AppText variant="caption" color="textMuted" isCentered>
    Steady CPR {useServices().appInfo.appVersion}
  </AppText>
);

export default VersionLabel;
