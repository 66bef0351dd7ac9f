import { io, type Socket } from 'socket.io-client';
import { resolveServerUrl } from '../config/serverUrl';
import { SOCKET_ACK_TIMEOUT_MS } from '../config/timeouts';
import { discardAccessToken, getAccessToken } from './accessToken';
import type { ApiError } from './apiError';
import type { ClientEvents, ServerEvents } from './socketEvents';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

interface ConnectionEvents {
  connect: undefined;
  connect_error: Error;
  disconnect: Socket.DisconnectReason;
}

export type SocketEvents = ServerEvents & ConnectionEvents;

let sharedSocket: Socket | undefined;
let handshakeToken: string | null = null;
let rejectionCount = 0;
let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

async function sendHandshake(send: (auth: object) => void) {
  // Without a token the server rejects the handshake, which schedules another attempt.
  handshakeToken = await getAccessToken().catch(() => null);
  send({ token: handshakeToken });
}

/** Socket.IO retries after a transport failure, but not after the server rejects or ends the connection. */
function reconnectWithNewToken(socket: Socket) {
  discardAccessToken(handshakeToken);
  const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** rejectionCount, MAX_RECONNECT_DELAY_MS);
  rejectionCount += 1;
  clearTimeout(reconnectTimer);
  reconnectTimer = setTimeout(() => socket.connect(), delay);
}

function createSocket(): Socket {
  const socket = io(resolveServerUrl('/'), {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: sendHandshake,
  });
  socket.on('connect', () => {
    rejectionCount = 0;
  });
  socket.on('connect_error', () => {
    if (!socket.active) reconnectWithNewToken(socket);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') reconnectWithNewToken(socket);
  });
  return socket;
}

function getSocket(): Socket {
  sharedSocket ??= createSocket();
  return sharedSocket;
}

export function disconnectSocket(): void {
  clearTimeout(reconnectTimer);
  sharedSocket?.disconnect();
}

/** Connects at once, skipping any backoff delay in progress. */
export function connectSocket(): void {
  if (getSocket().connected) return;
  disconnectSocket();
  getSocket().connect();
}

/** Returns a function that removes `handler`. A subscription outlives reconnections and sign-ins. */
export function subscribeToSocketEvent<Event extends keyof SocketEvents>(
  event: Event,
  handler: (payload: SocketEvents[Event]) => void,
): () => void {
  getSocket().on<string>(event, handler);
  return () => {
    getSocket().off<string>(event, handler);
  };
}

/** Resolves to the acknowledgement, or rejects with an `ApiError`. Nothing is buffered while disconnected. */
export async function emitWithAck<Event extends keyof ClientEvents>(
  event: Event,
  payload: ClientEvents[Event]['payload'],
): Promise<ClientEvents[Event]['ack']> {
  const networkError: ApiError = { code: 'network', message: `${event} was not acknowledged` };
  const socket = getSocket();
  if (!socket.connected) throw networkError;
  const ack: ClientEvents[Event]['ack'] & { error?: ApiError } = await socket
    .timeout(SOCKET_ACK_TIMEOUT_MS)
    .emitWithAck<string>(event, payload)
    .catch(() => ({ error: networkError }));
  if (ack.error) throw ack.error;
  return ack;
}
