import { randomUUID } from 'node:crypto';

/** Emits `message:send` on an open socket and returns the acknowledgement. */
export function emitMessage(socket, conversation, fields = {}) {
  return socket.emitWithAck('message:send', {
    conversationId: conversation.id,
    clientId: randomUUID(),
    text: 'السلام عليكم',
    ...fields,
  });
}

/** Runs `emit` on a new socket of `user` and returns its result. */
export async function runOnSocket(user, emit) {
  const socket = await user.connectSocket();
  try {
    return await emit(socket);
  } finally {
    socket.close();
  }
}

/** Returns the acknowledgement: `{ message }` or `{ error }`. */
export function trySendMessage(user, conversation, fields = {}) {
  return runOnSocket(user, (socket) => emitMessage(socket, conversation, fields));
}

/** Returns the stored message, and throws on an error. */
export async function sendMessage(user, conversation, fields = {}) {
  const { message, error } = await trySendMessage(user, conversation, fields);
  if (error) throw new Error(`message:send failed: ${JSON.stringify(error)}`);
  return message;
}

export function markRead(user, conversation, sequence) {
  return runOnSocket(user, (socket) =>
    socket.emitWithAck('conversation:read', { conversationId: conversation.id, sequence }),
  );
}

export async function listMessages(user, conversation, query = '') {
  return (await user.get(`/conversations/${conversation.id}/messages?${query}`)).items;
}

/** Opens a conversation between a buyer and a store. Whatever is not given is created. */
export async function createStoreChat(server, { store = undefined, buyer = undefined } = {}) {
  store ??= await server.createStore();
  buyer ??= await server.createUser();
  const conversation = await buyer.post('/conversations', { type: 'store', storeId: store.id });
  return { conversation, store, owner: store.owner, buyer };
}
