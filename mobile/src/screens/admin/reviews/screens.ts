export { ReviewModerationScreen } from './ReviewModerationScreen';
