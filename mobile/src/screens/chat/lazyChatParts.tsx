// The dashboard and the admin console load these through the chat area's chunk. A static import from two
// areas would move all of chat into the common chunk, which every first visit downloads.
import type { ComponentType } from 'react';
import { LazyScreen } from '../../navigation/LazyScreen';

type ChatArea = typeof import('./screens');

let chatArea: ChatArea | undefined;

async function loadArea(): Promise<void> {
  chatArea = await import('./screens');
}

function createLazyPart<Props extends object>(selectPart: (area: ChatArea) => ComponentType<Props>) {
  const definition = {
    loadArea,
    getScreen: () => chatArea && (selectPart(chatArea) as ComponentType<object>),
  };
  return function LazyChatPart(props: Props) {
    return <LazyScreen definition={definition} screenProps={props} />;
  };
}

export const AgentInbox = createLazyPart((area) => area.AgentInbox);
export const CannedRepliesEditor = createLazyPart((area) => area.CannedRepliesEditor);
export const StoreSupportPage = createLazyPart((area) => area.StoreSupportPage);
