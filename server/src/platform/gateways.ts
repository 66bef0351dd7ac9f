import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { SettingError } from './settings';

/** Delivers sign-in codes and every other mail: users have no e-mail address. */
export interface SmsGateway {
  send(message: { to: string; text: string }): Promise<unknown> | void;
}

export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  send(message: PushMessage & { tokens: string[] }): Promise<unknown> | void;
}

export interface Gateways {
  sms: SmsGateway;
  push?: PushSender;
}

const GATEWAY_TIMEOUT_MS = 5000;

/** Calls a gateway and rejects when it has not answered within the timeout. */
export async function callGateway(send: () => Promise<unknown> | void): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Gateway timed out after ${GATEWAY_TIMEOUT_MS} ms`)),
      GATEWAY_TIMEOUT_MS,
    );
  });
  try {
    await Promise.race([send(), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

export async function loadGateways(modulePath: string): Promise<Gateways> {
  const { sms, push }: Partial<Gateways> = await import(pathToFileURL(path.resolve(modulePath)).href).catch(
    (error: unknown) => {
      throw new SettingError('GATEWAYS_MODULE', 'cannot be loaded', error);
    },
  );
  if (typeof sms?.send !== 'function') {
    throw new SettingError('GATEWAYS_MODULE', 'must export sms with a send function');
  }
  if (push && typeof push.send !== 'function') {
    throw new SettingError('GATEWAYS_MODULE', 'exports push without a send function');
  }
  return { sms, push };
}
