import { StyleSheet, View } from 'react-native';
import { LESSONS } from '../../config/lessons';
import { PROTOCOLS } from '../../config/protocols';
import { SPACING } from '../../config/theme';
import Icon from '../common/Icon';
import IllustratedCard from '../common/IllustratedCard';
import ScreenBody from '../common/ScreenBody';
import ProtocolCard from './ProtocolCard';

/** The content of one Training tab. The name of its route is the age group. */
const LessonList = ({ navigation, route: { name: ageGroup } }) => (
  <ScreenBody>
    <ProtocolCard protocol={PROTOCOLS[ageGroup]} />
    <View style={styles.lessons}>
      {LESSONS[ageGroup].map((lesson, lessonIndex) => (
        <IllustratedCard
          key={lesson.id}
          image={lesson.images[0].name}
          title={lesson.title}
          subtitle={lesson.subtitle}
          trailing={<Icon name="chevron-right" size={20} color="textMuted" />}
          onPress={() => navigation.navigate('Lesson', { ageGroup, lessonIndex })}
        />
      ))}
    </View>
  </ScreenBody>
);

const styles = StyleSheet.create({
  lessons: { gap: SPACING.sm },
});

export default LessonList;
