import { AGE_GROUPS } from '../sessionModel';
import { ADULT_LESSONS } from './adult';
import { CHILD_LESSONS } from './child';
import { INFANT_LESSONS } from './infant';

const TOPIC_TITLES = { hands: 'Hand placement', depth: 'Compression depth', breathing: 'Breathing', aed: 'Using an AED' };

/** In `body.steps`, text between double asterisks is emphasised. `speech` is the transcript of the clip `audioFile`. */
const createLesson = (ageGroup, { topic, subtitle, images, ...body }) => ({
  id: `${ageGroup}-${topic}`,
  ageGroup,
  topic,
  title: TOPIC_TITLES[topic],
  subtitle,
  images,
  body,
  speech: [`${TOPIC_TITLES[topic]}.`, ...body.steps, body.reason].join(' ').replaceAll('**', ''),
  audioFile: `lesson-${ageGroup}-${topic}`,
});

export const LESSONS = {
  adult: ADULT_LESSONS.map((content) => createLesson(AGE_GROUPS.adult, content)),
  child: CHILD_LESSONS.map((content) => createLesson(AGE_GROUPS.child, content)),
  infant: INFANT_LESSONS.map((content) => createLesson(AGE_GROUPS.infant, content)),
};
