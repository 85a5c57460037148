import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import { hasOnlyPractices } from '../../domain/historyList';
import { getPracticeProgress } from '../../domain/practiceProgress';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import GroupedRow from '../common/GroupedRow';
import SectionLabel from '../common/SectionLabel';
import HistoryRow from './HistoryRow';
import PracticeProgressCard from './PracticeProgressCard';

// By default FlashList keeps the visible rows in position, which would hide a record added at the top.
const NO_POSITION_ANCHOR = { disabled: true };

/** Lists `records`, which are sorted newest first, by month. A list of only practices starts with their progress. */
const RecordList = ({ records }) => {
  const navigation = useNavigation();
  const { formatDateTime, formatMonth } = useDateFormatter();
  const progress = hasOnlyPractices(records) ? getPracticeProgress(records) : null;

  const getMonthText = (index) => records[index] && formatMonth(records[index].startedAt);

  const renderItem = ({ item: record, index }) => {
    const monthText = formatMonth(record.startedAt);
    const isFirstOfMonth = monthText !== getMonthText(index - 1);
    const isLastOfMonth = monthText !== getMonthText(index + 1);

    return (
      <View style={isLastOfMonth ? styles.sectionEnd : CONTENT_COLUMN}>
        {isFirstOfMonth && <SectionLabel>{monthText}</SectionLabel>}
        <GroupedRow isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
          <HistoryRow
            record={record}
            dateText={formatDateTime(record.startedAt)}
            onPress={() => navigation.navigate('SessionDetail', { sessionId: record.id })}
          />
        </GroupedRow>
      </View>
    );
  };

  const header = progress && (
    <View style={styles.sectionEnd}>
      <PracticeProgressCard progress={progress} />
    </View>
  );

  return (
    <FlashList
      data={records}
      keyExtractor={(record) => record.id}
      renderItem={renderItem}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
    />
  );
};

const styles = StyleSheet.create({
  sectionEnd: { ...CONTENT_COLUMN, paddingBottom: SPACING.md },
});

export default RecordList;
