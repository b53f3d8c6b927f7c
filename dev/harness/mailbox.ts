import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { listenOnLoopback } from './network';
import { waitUntil } from './wait';

const CODE_PATTERN = /\b\d{6}\b/;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailbox {
  port: number;
  /** Resolves to the oldest code sent to `address` that was not taken yet. */
  takeCode(address: string): Promise<string>;
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message and delivers none. */
export async function startMailbox(
  onMessage?: (message: MailMessage) => void,
): Promise<Mailbox> {
  const unreadMessages: MailMessage[] = [];

  async function storeMessage(to: string, source: Buffer): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(source);
    unreadMessages.push({ to, subject, text });
    onMessage?.({ to, subject, text });
  }

  async function takeCode(address: string): Promise<string> {
    const message = await waitUntil(`a code for ${address}`, () =>
      unreadMessages.find(
        ({ to, text }) => to === address && CODE_PATTERN.test(text),
      ),
    );
    unreadMessages.splice(unreadMessages.indexOf(message), 1);
    return message.text.match(CODE_PATTERN)![0];
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      buffer(stream)
        .then(source =>
          storeMessage(session.envelope.rcptTo[0].address, source),
        )
        .then(() => done(), done);
    },
  });
  // A hub that is stopped mid-message resets its connection.
  smtp.on('error', () => {});
  return {
    port: await listenOnLoopback(smtp.server),
    takeCode,
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
