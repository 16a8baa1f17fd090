import {once} from 'node:events';
import type {AddressInfo, Socket} from 'node:net';
import {text} from 'node:stream/consumers';
import {inspect} from 'node:util';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';
import {describe, expect, it, onTestFinished} from 'vitest';
import {SmsRefusedError} from './smsSender.ts';
import {createSmtpSmsSender, type SmtpSmsSenderOptions} from './smtpSmsSender.ts';

async function startSmtpServer(options: SMTPServerOptions = {}) {
  const messages: {recipients: string[]; source: string}[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      void text(stream).then(source => {
        messages.push({recipients: session.envelope.rcptTo.map(({address}) => address), source});
        callback();
      });
    },
    ...options,
  });
  const sockets: Socket[] = [];
  server.server.on('connection', socket => sockets.push(socket));
  const dropConnections = () => sockets.forEach(socket => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.server.address() as AddressInfo;
  const stop = () => new Promise<void>(resolve => server.close(resolve));
  onTestFinished(stop);
  return {smtpUrl: `smtp://127.0.0.1:${port}`, messages, stop, dropConnections};
}

function sendPin(smtpUrl: string, options: Partial<SmtpSmsSenderOptions> = {}) {
  return createSmtpSmsSender({
    smtpUrl,
    fromAddress: 'sms@kabidhi.example',
    recipientTemplate: '{digits}@gateway.example',
    subject: 'KABIDHI',
    ...options,
  }).send('+255712345678', 'Kabidhi PIN 481729');
}

const refuseRecipient: SMTPServerOptions = {
  onRcptTo: ({address}, _session, callback) => callback(new Error(`Unknown user ${address}`)),
};

describe('SMTP SMS sender', () => {
  it.each([
    ['{digits}@gateway.example', '255712345678@gateway.example'],
    ['{phone}@gateway.example', '+255712345678@gateway.example'],
  ])('expands the recipient template %s', async (recipientTemplate, expectedRecipient) => {
    const {smtpUrl, messages} = await startSmtpServer();

    await sendPin(smtpUrl, {recipientTemplate});

    expect(messages.map(({recipients}) => recipients)).toEqual([[expectedRecipient]]);
  });

  it('sends the text as a plain body under the configured subject', async () => {
    const {smtpUrl, messages} = await startSmtpServer();

    await sendPin(smtpUrl);

    const [headers, body] = messages[0]?.source.split('\r\n\r\n') ?? [];
    expect(headers).toContain('Subject: KABIDHI');
    expect(headers).toContain('Content-Type: text/plain');
    expect(body).toBe('Kabidhi PIN 481729\r\n');
  });

  it('rejects with the SMTP status when the gateway refuses the recipient', async () => {
    const {smtpUrl} = await startSmtpServer(refuseRecipient);

    const result = sendPin(smtpUrl);

    await expect(result).rejects.toThrow('EENVELOPE, SMTP status 550');
    await expect(result).rejects.toBeInstanceOf(SmsRefusedError);
  });

  it('rejects when the gateway is down', async () => {
    const {smtpUrl, stop} = await startSmtpServer();
    await stop();

    const result = sendPin(smtpUrl);

    await expect(result).rejects.toThrow('ESOCKET');
    await expect(result).rejects.toBeInstanceOf(SmsRefusedError);
  });

  it('rejects at the timeout when the gateway never acknowledges the message', async () => {
    const {smtpUrl} = await startSmtpServer({onData: stream => void stream.resume()});

    const result = sendPin(smtpUrl, {timeoutMs: 300});

    await expect(result).rejects.toThrow('timeout after 300 ms');
    await expect(result).rejects.not.toBeInstanceOf(SmsRefusedError);
  });

  it('reports no refusal when the connection drops after the message', async () => {
    const {smtpUrl, dropConnections} = await startSmtpServer({
      onData: stream => void stream.resume().on('end', () => dropConnections()),
    });

    const result = sendPin(smtpUrl);

    await expect(result).rejects.toThrow('did not confirm');
    await expect(result).rejects.not.toBeInstanceOf(SmsRefusedError);
  });

  it('omits the phone from the error when the refusal quotes it', async () => {
    const {smtpUrl} = await startSmtpServer(refuseRecipient);

    const error = await sendPin(smtpUrl).catch((rejection: unknown) => rejection);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error)).not.toContain('712345678');
  });

  it('omits the text from the error when the refusal quotes it', async () => {
    const {smtpUrl} = await startSmtpServer({
      onData(stream, _session, callback) {
        stream.resume().on('end', () => callback(new Error('Spam: Kabidhi PIN 481729')));
      },
    });

    const error = await sendPin(smtpUrl).catch((rejection: unknown) => rejection);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error)).not.toContain('481729');
  });
});
