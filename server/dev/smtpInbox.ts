import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
}

export interface SmtpInbox {
  url: string;
  mails: ReceivedMail[];
  close: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps its messages in memory. */
export async function startSmtpInbox(port = 0): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done): void => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo)
          mails.push({ recipient: address, subject, text });
        done();
      }, done);
    },
  });
  // A client that disconnects during a message must not end the process.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    // A TCP listener's address is always an AddressInfo.
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
