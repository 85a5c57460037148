import { useSelector } from 'react-redux';
import { LESSONS } from '../../config/lessons';
import { PROTOCOLS } from '../../config/protocols';
import { selectSettings } from '../../store/settingsSlice';
import RowGroup from '../common/RowGroup';
import ScreenBody from '../common/ScreenBody';
import LessonRow from './LessonRow';
import ProtocolCard from './ProtocolCard';

/** The content of one Training tab. The name of its route is the age group. */
const LessonList = ({ navigation, route: { name: ageGroup } }) => {
  const { openedLessonIds } = useSelector(selectSettings);

  return (
    <ScreenBody>
      <ProtocolCard protocol={PROTOCOLS[ageGroup]} />
      <RowGroup>
        {LESSONS[ageGroup].map((lesson, lessonIndex) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            isOpened={openedLessonIds.includes(lesson.id)}
            onPress={() => navigation.navigate('Lesson', { ageGroup, lessonIndex })}
          />
        ))}
      </RowGroup>
    </ScreenBody>
  );
};

export default LessonList;
