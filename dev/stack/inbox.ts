import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  recipient: string;
  subject: string;
  text: string;
}

/** Starts a local SMTP server, on a free port, that delivers nothing. */
export async function startInbox(onMail: (mail: Mail) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, acknowledge) {
      const { subject = '', text = '' } = await PostalMime.parse(
        await buffer(stream),
      );
      session.envelope.rcptTo.forEach(({ address }) =>
        onMail({ recipient: address, subject, text }),
      );
      acknowledge();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    stopInbox: () => listener.close(),
  };
}
