import { useSelector } from 'react-redux';
import { selectHiddenCount } from '../../store/historySlice';
import Notice from '../common/Notice';

const HiddenSessionsNotice = () => {
  const hiddenCount = useSelector(selectHiddenCount);
  if (hiddenCount === 0) return null;

  const message = hiddenCount === 1 ? '1 session of another account is hidden.' : `${hiddenCount} sessions of another account are hidden.`;
  return <Notice tone="info" message={message} />;
};

export default HiddenSessionsNotice;
