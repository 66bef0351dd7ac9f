export { CourseScreen } from './CourseScreen';
export { LearnScreen } from './LearnScreen';
export { LessonScreen } from './LessonScreen';
