import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../config/theme';
import { useHasLargeText, useIsCompact } from '../../hooks/useLayout';
import Icon from '../common/Icon';
import Illustration from '../common/Illustration';
import ListRow from '../common/ListRow';

const LessonRow = ({ lesson, isOpened, onPress }) => {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();

  // The thumbnail is the whole picture, because its central square would crop the head of a person who is lying down.
  const thumbnail = <Illustration name={lesson.images[0].name} style={[styles.thumbnail, isCompact && styles.compactThumbnail]} />;

  const openedMark = (
    <View accessible role="img" aria-label="Opened">
      <Icon name="check-circle" size={20} color="success" />
    </View>
  );

  return (
    <ListRow
      leading={hasLargeText ? undefined : thumbnail}
      title={lesson.title}
      subtitle={lesson.subtitle}
      trailing={isOpened ? openedMark : undefined}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  thumbnail: { width: 105, marginVertical: SPACING.xs, borderRadius: RADII.tile },
  compactThumbnail: { width: 78 },
});

export default LessonRow;
