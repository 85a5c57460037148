import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { closeCallSheet, selectCallSheetName } from '../../store/callSlice';
import PracticeCallSheet from './PracticeCallSheet';

/** Shows the sheet that a call button opened, above whichever screen is in `children`. */
const CallSheetHost = ({ children }) => {
  const dispatch = useDispatch();
  const sheetName = useSelector(selectCallSheetName);

  return (
    <>
      <View aria-hidden={sheetName !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheetName && <PracticeCallSheet onClose={() => dispatch(closeCallSheet())} />}
    </>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default CallSheetHost;
