import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Columns from '../components/common/Columns';
import InfoCard from '../components/common/InfoCard';
import Notice from '../components/common/Notice';
import NumberedList from '../components/common/NumberedList';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenFrame from '../components/common/ScreenFrame';
import ScreenHeader from '../components/common/ScreenHeader';
import LessonFigure from '../components/training/LessonFigure';
import LessonPlayer from '../components/training/LessonPlayer';
import PracticeButton from '../components/training/PracticeButton';
import { LESSONS } from '../config/lessons';
import { PROTOCOLS } from '../config/protocols';
import { SPACING } from '../config/theme';
import { selectSettings, updateSettings } from '../store/settingsSlice';

const LessonScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const { openedLessonIds } = useSelector(selectSettings);
  const { ageGroup, lessonIndex } = route.params;
  const lessons = LESSONS[ageGroup];
  const { id, title, images, body, audioFile } = lessons[lessonIndex];
  const [mainImage, ...otherImages] = images;
  const isLastLesson = lessonIndex === lessons.length - 1;

  useEffect(() => {
    if (!openedLessonIds.includes(id)) dispatch(updateSettings({ openedLessonIds: [...openedLessonIds, id] }));
  }, [dispatch, id, openedLessonIds]);

  return (
    <ScreenFrame>
      <ScreenHeader title={PROTOCOLS[ageGroup].label} />
      <ScreenBody key={id}>
        <View style={styles.titles}>
          <AppText variant="caption" weight="semiBold" color="textMuted">
            Lesson {lessonIndex + 1} of {lessons.length}
          </AppText>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
        <LessonFigure image={mainImage} />
        <LessonPlayer audioFile={audioFile} />
        <NumberedList items={body.steps} />
        {body.guidelineNote && <Notice tone="info" message={body.guidelineNote} />}
        {otherImages.map((image) => (
          <LessonFigure key={image.name} image={image} />
        ))}
        <InfoCard icon="heart" title="Why it matters" paragraphs={[body.reason]} />
        <InfoCard icon="alert-triangle" bulletIcon="x" iconColor="dangerText" title="Common mistakes" paragraphs={body.mistakes} />
      </ScreenBody>
      <ScreenFooter>
        <Columns>
          <PracticeButton ageGroup={ageGroup} variant={isLastLesson ? 'primary' : 'secondary'} />
          {!isLastLesson && <Button label="Next lesson" onPress={() => navigation.setParams({ lessonIndex: lessonIndex + 1 })} />}
        </Columns>
      </ScreenFooter>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  titles: { paddingHorizontal: SPACING.xs },
});

export default LessonScreen;
