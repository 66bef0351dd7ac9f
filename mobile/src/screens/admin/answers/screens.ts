export { AnswersScreen } from './AnswersScreen';
