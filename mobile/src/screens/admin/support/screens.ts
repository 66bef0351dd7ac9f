export { SupportInboxScreen } from './SupportInboxScreen';
