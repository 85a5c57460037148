import { ScrollView, StyleSheet, View } from 'react-native';
import { CONTENT_COLUMN, SPACING } from '../../config/theme';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';

const ScreenBody = ({ children }) => {
  const { scrollViewRef, contentRef } = useScrollToFocusedInput();
  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { ...CONTENT_COLUMN, flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
});

export default ScreenBody;
