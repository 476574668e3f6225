import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createRecorder } from './recorder.js';

const smtpError = (responseCode, message) => Object.assign(new Error(message), { responseCode });

async function readMail(stream, { envelope }) {
  const { from, subject, text, html, messageId, headerLines } = await simpleParser(stream);
  const to = envelope.rcptTo.map(({ address }) => address).join();
  return { to, from: from.text, subject, text, html, messageId, headers: headerLines.map(({ key }) => key) };
}

/** An SMTP server that keeps what it is sent. No mailbox exists at an address that starts with "nobody". */
export async function startMailFake(port, hostname) {
  const { accept, controls } = createRecorder();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('nobody') ? smtpError(550, `5.1.1 <${address}> does not exist`) : null),
    onData: (stream, session, done) =>
      readMail(stream, session)
        .then(accept)
        .then(done, (error) => done(smtpError(451, error.message))),
  });
  // A sender that gives up drops its connection, which must not end this process.
  smtp.on('error', () => {});
  await once(smtp.listen(port, hostname), 'listening');

  return { controls, stop: () => new Promise((resolve) => smtp.close(resolve)) };
}
