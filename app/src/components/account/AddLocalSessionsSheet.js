import { useDispatch, useSelector } from 'react-redux';
import { LOCAL_SESSION_POLICIES } from '../../config/syncModel';
import { formatCount } from '../../helpers/format';
import { selectAccount, setLocalSessionPolicy } from '../../store/backup/accountSlice';
import Button from '../common/Button';
import Sheet from '../common/Sheet';

const AddLocalSessionsSheet = ({ localCount }) => {
  const dispatch = useDispatch();
  const { email } = useSelector(selectAccount);

  const addSessions = () => dispatch(setLocalSessionPolicy(LOCAL_SESSION_POLICIES.add));
  const keepSessionsLocal = () => dispatch(setLocalSessionPolicy(LOCAL_SESSION_POLICIES.keepLocal));

  const buttons = (
    <>
      <Button label="Add to my account" onPress={addSessions} />
      <Button label="Keep on this phone only" variant="secondary" onPress={keepSessionsLocal} />
    </>
  );
  return (
    <Sheet
      title={`Add ${formatCount(localCount, 'session')} to this account?`}
      message={`Another account has used this phone, so sessions saved here may not be yours. Adding them backs them up to ${email}, with their notes.`}
      footer={buttons}
      onClose={keepSessionsLocal}
    />
  );
};

export default AddLocalSessionsSheet;
