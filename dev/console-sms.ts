import type { SmsGateway } from '@nahar/server/platform/gateways';

/** Prints each SMS in place of sending it. A code is printed alone, because terminals reorder Arabic text. */
export const consoleSms: SmsGateway = {
  send({ to, text }) {
    const code = /\d{6}/.exec(text)?.[0];
    console.log(code ? `\nSign-in code for ${to}: ${code}\n` : `\nSMS to ${to}: ${text}\n`);
  },
};
