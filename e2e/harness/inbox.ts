import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { expect } from '@playwright/test';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type InboxMessage = ParsedMail & { readonly recipients: string[] };

export interface Inbox {
  readonly url: string;
  /** Every message received so far, oldest first. */
  readonly messages: readonly InboxMessage[];
  /** Returns the latest message to `recipient` whose subject matches, once there is one. */
  waitForMessage(recipient: string, subject?: RegExp): Promise<InboxMessage>;
  stop(): Promise<void>;
}

export async function startInbox(): Promise<Inbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((message) => {
        messages.push({ ...message, recipients });
        callback();
      }, callback);
    },
  });
  // Stopping the Go server during a delivery resets its connection.
  smtpServer.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    async waitForMessage(recipient, subject = /.*/) {
      const findMessage = (): InboxMessage | undefined =>
        messages.findLast(
          (message) =>
            message.recipients.includes(recipient) && subject.test(message.subject ?? ''),
        );
      await expect.poll(findMessage, `message to ${recipient} matching ${subject}`).toBeDefined();
      return findMessage() as InboxMessage;
    },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
