export { ChatsScreen } from './ChatsScreen';
export { AgentInbox } from './components/AgentInbox';
export { CannedRepliesEditor } from './components/CannedRepliesEditor';
export { StoreSupportPage } from './components/ConversationPage';
export { ConversationScreen } from './ConversationScreen';
export { NewConversationScreen } from './NewConversationScreen';
