import { formatFlag } from '../../helpers/format';
import AppText from '../common/AppText';

const Flag = ({ countryCode }) => (
  <AppText aria-hidden variant="figure" weight="regular" allowFontScaling={false}>
    {formatFlag(countryCode)}
  </AppText>
);

export default Flag;
