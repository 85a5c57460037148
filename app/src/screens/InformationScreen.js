import InfoCard from '../components/common/InfoCard';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import VersionLabel from '../components/settings/VersionLabel';
import { ABOUT_SECTIONS } from '../config/about';

const InformationScreen = () => (
  <ScreenFrame>
    <ScreenHeader title="About" />
    <ScreenBody>
      {ABOUT_SECTIONS.map((section) => (
        <InfoCard key={section.title} {...section} />
      ))}
      <VersionLabel />
    </ScreenBody>
  </ScreenFrame>
);

export default InformationScreen;
