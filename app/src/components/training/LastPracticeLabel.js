import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { findLastPractice } from '../../domain/historyList';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { selectVisibleRecords } from '../../store/historySlice';
import AppText from '../common/AppText';

/** The text without a practice claims nothing about the user, because it also appears while the history is loading or unreadable. */
const LastPracticeLabel = () => {
  const { formatRelativeDay } = useDateFormatter();
  const records = useSelector(selectVisibleRecords);
  const lastPractice = useMemo(() => findLastPractice(records), [records]);

  return (
    <AppText variant="caption" color="onBrandMuted" isCentered>
      {lastPractice ? `Last practised ${formatRelativeDay(lastPractice.startedAt)}` : 'Two minutes builds the rhythm'}
    </AppText>
  );
};

export default LastPracticeLabel;
