export { CourseEditorScreen } from './CourseEditorScreen';
export { CoursesScreen } from './CoursesScreen';
export { LessonEditorScreen } from './LessonEditorScreen';
