import { useServices } from '../../hooks/useServices';
import AppText from '../common/AppText';

const VersionLabel = () => {
  const { appInfo } = useServices();
  return (
    <AppText variant="caption" color="textMuted" isCentered>
      Steady CPR {appInfo.appVersion}
    </AppText>
  );
};

export default VersionLabel;
