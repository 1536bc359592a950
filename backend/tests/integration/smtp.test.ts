import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from '../../src/services/smtpMailer';
import { startTestApp } from '../support/testApp';

const email = 'noura@example.com';
let app;
let smtp;

async function startSmtpServer() {
  const state = { messages: [], isRefusingConnections: false, isRefusingRecipients: false, port: 0 };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(state.isRefusingConnections ? new Error('Unavailable') : null),
    onAuth: ({ username, password }, _session, callback) =>
      password === 'p@ss' ? callback(null, { user: username }) : callback(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, callback) =>
      callback(state.isRefusingRecipients ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      state.messages.push({ sender: envelope.mailFrom.address, recipients, content: await text(stream) });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => server.close(resolve)));
  state.port = listener.address().port;
  return state;
}

const requestCode = () => app.postSignIn({ email, locale: 'en' });
const getMailedCode = () => smtp.messages[0].content.match(/^Subject: .*(\d{6})/m)[1];

beforeEach(async () => {
  smtp = await startSmtpServer();
  const mailer = createSmtpMailer(`smtp://midmak:p%40ss@127.0.0.1:${smtp.port}`, 'Midmak <no-reply@example.com>');
  app = await startTestApp({ mailer });
});

test('sends one message from MAIL_FROM to the customer', async () => {
  await requestCode().expect(202);
  expect(smtp.messages).toMatchObject([{ sender: 'no-reply@example.com', recipients: [email] }]);
});

test('the mailed code signs the customer in', async () => {
  await requestCode();
  await app.postSignIn({ email, code: getMailedCode() }).expect(200);
});

test.each(['isRefusingConnections', 'isRefusingRecipients'])('answers 502 while the mail server %s', async (flag) => {
  smtp[flag] = true;
  expect((await requestCode().expect(502)).body.code).toBe('mailFailed');
});

test('a failed resend leaves the earlier code valid', async () => {
  await requestCode().expect(202);
  smtp.isRefusingRecipients = true;
  await requestCode().expect(502);
  await app.postSignIn({ email, code: getMailedCode() }).expect(200);
});

test('logs the SMTP status of a failure without the address', async () => {
  smtp.isRefusingRecipients = true;
  await requestCode();
  expect(app.logLines.join('')).toContain('"responseCode":550');
  expect(app.logLines.join('')).not.toContain('noura');
});
