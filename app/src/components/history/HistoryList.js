import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import { canFilterRecords, filterRecords, HISTORY_FILTERS, sortRecords } from '../../domain/historyList';
import FontScaleLimit from '../common/FontScaleLimit';
import SegmentedControl from '../common/SegmentedControl';
import RecordList from './RecordList';

const FILTER_OPTIONS = [
  { value: HISTORY_FILTERS.all, label: 'All' },
  { value: HISTORY_FILTERS.emergencies, label: 'Emergencies' },
  { value: HISTORY_FILTERS.practice, label: 'Practice' },
];

// At a larger scale, "Emergencies" breaks across lines on a small phone.
const MAX_FILTER_FONT_SCALE = 1.1;

const HistoryList = ({ records }) => {
  const [selectedFilter, setSelectedFilter] = useState(HISTORY_FILTERS.all);
  const canFilter = canFilterRecords(records);
  const filter = canFilter ? selectedFilter : HISTORY_FILTERS.all;
  const sortedRecords = useMemo(() => sortRecords(records), [records]);
  const filteredRecords = useMemo(() => filterRecords(sortedRecords, filter), [sortedRecords, filter]);

  return (
    <>
      {canFilter && (
        <View style={styles.filter}>
          <FontScaleLimit maxScale={MAX_FILTER_FONT_SCALE}>
            <SegmentedControl label="Sessions to show" options={FILTER_OPTIONS} value={filter} onChange={setSelectedFilter} />
          </FontScaleLimit>
        </View>
      )}
      {/* The key resets the scroll position when the filter changes. */}
      <RecordList key={filter} records={filteredRecords} />
    </>
  );
};

const styles = StyleSheet.create({
  filter: { ...CONTENT_COLUMN, paddingBottom: SPACING.md },
});

export default HistoryList;
