import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import { buildHistoryItems } from '../../domain/historyList';
import { useServices } from '../../hooks/useServices';
import GroupedRow from '../common/GroupedRow';
import SectionLabel from '../common/SectionLabel';
import HistoryRow from './HistoryRow';

// By default FlashList keeps the visible rows in position, which would hide a session added at the top.
const NO_POSITION_ANCHOR = { disabled: true };

const HistoryList = ({ records }) => {
  const navigation = useNavigation();
  const { formatMonth } = useServices().dateFormatter;
  const items = useMemo(() => buildHistoryItems(records), [records]);

  const renderItem = ({ item: { record, isFirstOfMonth, isLastOfMonth } }) => (
    <View style={[CONTENT_COLUMN, isLastOfMonth && styles.lastOfMonth]}>
      {isFirstOfMonth && <SectionLabel>{formatMonth(record.startedAt)}</SectionLabel>}
      <GroupedRow isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
        <HistoryRow record={record} onPress={() => navigation.navigate('SessionDetail', { sessionId: record.id })} />
      </GroupedRow>
    </View>
  );

  return (
    <FlashList
      data={items}
      keyExtractor={({ record }) => record.id}
      renderItem={renderItem}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
    />
  );
};

const styles = StyleSheet.create({
  lastOfMonth: { paddingBottom: SPACING.md },
});

export default HistoryList;
