import { describeFinding } from '../../config/review/findings';
import Card from '../common/Card';
import IconPoint from '../common/IconPoint';
import IconTile from '../common/IconTile';

const renderFinding = (finding) => {
  const { icon, color, title, text } = describeFinding(finding);
  const tile = <IconTile name={icon} size={32} color={color} backgroundColor="surfaceMuted" isRound />;
  return <IconPoint key={title} icon={tile} title={title} text={text} />;
};

const FindingsCard = ({ findings }) => <Card>{findings.map(renderFinding)}</Card>;

export default FindingsCard;
