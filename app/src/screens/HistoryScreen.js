import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import LoadingState from '../components/common/LoadingState';
import Notice from '../components/common/Notice';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import HistoryList from '../components/history/HistoryList';
import { CONTENT_COLUMN, SPACING } from '../config/theme';
import { formatCount } from '../helpers/format';
import { selectIsSignedIn } from '../store/backup/accountSlice';
import { selectHistoryStatus, selectUnreadableCount, selectVisibleRecords } from '../store/historySlice';
import { loadHistory } from '../store/historyThunks';

const HistoryScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const status = useSelector(selectHistoryStatus);
  const isSignedIn = useSelector(selectIsSignedIn);
  const records = useSelector(selectVisibleRecords);
  const unreadableCount = useSelector(selectUnreadableCount);

  useEffect(() => {
    dispatch(loadHistory());
  }, [dispatch]);

  const renderContent = () => {
    if (status === 'failed') {
      return (
        <EmptyState
          icon="alert-triangle"
          isWarning
          title="Could not read your history"
          message="Nothing has been deleted."
          actionLabel="Try again"
          onAction={() => dispatch(loadHistory())}
        />
      );
    }
    if (status !== 'loaded') return <LoadingState label="Loading history" />;
    if (records.length > 0) return <HistoryList records={records} />;
    return (
      <EmptyState
        icon="clock"
        title="No sessions yet"
        message="Two minutes of practice builds the rhythm. Saved sessions appear here."
        actionLabel="Open Training"
        onAction={() => navigation.navigate('Training')}
      >
        {!isSignedIn && (
          <Button label="Sign in to restore sessions" variant="link" size="inline" onPress={() => navigation.navigate('Account')} />
        )}
      </EmptyState>
    );
  };

  return (
    <ScreenFrame>
      <ScreenHeader title="History" />
      {unreadableCount > 0 && (
        <View style={styles.notice}>
          <Notice tone="warning" message={`${formatCount(unreadableCount, 'session')} could not be read. Nothing has been deleted.`} />
        </View>
      )}
      {renderContent()}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  notice: { ...CONTENT_COLUMN, paddingBottom: SPACING.sm },
});

export default HistoryScreen;
