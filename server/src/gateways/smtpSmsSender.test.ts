import {once} from 'node:events';
import type {AddressInfo, Socket} from 'node:net';
import {text} from 'node:stream/consumers';
import {inspect} from 'node:util';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';
import {describe, expect, onTestFinished, test, vi} from 'vitest';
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

function createSender(smtpUrl: string, options: Partial<SmtpSmsSenderOptions> = {}) {
  return createSmtpSmsSender({
    smtpUrl,
    fromAddress: 'sms@kabidhi.example',
    recipientTemplate: '{digits}@gateway.example',
    subject: 'KABIDHI',
    ...options,
  });
}

function sendPin(smtpUrl: string, options: Partial<SmtpSmsSenderOptions> = {}) {
  return createSender(smtpUrl, options).send('+255712345678', 'Kabidhi PIN 481729');
}

const refuseRecipient: SMTPServerOptions = {
  onRcptTo: ({address}, _session, callback) => callback(new Error(`Unknown user ${address}`)),
};

describe('SMTP SMS sender', () => {
  test.each([
    ['{digits}@gateway.example', '255712345678@gateway.example'],
    ['{phone}@gateway.example', '+255712345678@gateway.example'],
  ])('expands the recipient template %s', async (recipientTemplate, expectedRecipient) => {
    const {smtpUrl, messages} = await startSmtpServer();

    await sendPin(smtpUrl, {recipientTemplate});

    expect(messages.map(({recipients}) => recipients)).toEqual([[expectedRecipient]]);
  });

  test('sends the text as a plain body under the configured subject', async () => {
    const {smtpUrl, messages} = await startSmtpServer();

    await sendPin(smtpUrl);

    const [headers, body] = messages[0]?.source.split('\r\n\r\n') ?? [];
    expect(headers).toContain('Subject: KABIDHI');
    expect(headers).toContain('Content-Type: text/plain');
    expect(body).toBe('Kabidhi PIN 481729\r\n');
  });

  test('rejects with the SMTP status when the gateway refuses the recipient', async () => {
    const {smtpUrl} = await startSmtpServer(refuseRecipient);

    const result = sendPin(smtpUrl);

    await expect(result).rejects.toThrow('EENVELOPE, SMTP status 550');
    await expect(result).rejects.toBeInstanceOf(SmsRefusedError);
  });

  test('rejects when the gateway is down', async () => {
    const {smtpUrl, stop} = await startSmtpServer();
    await stop();

    const result = sendPin(smtpUrl);

    await expect(result).rejects.toThrow('ESOCKET');
    await expect(result).rejects.toBeInstanceOf(SmsRefusedError);
  });

  test('rejects at the timeout when the gateway never acknowledges the message', async () => {
    const {smtpUrl} = await startSmtpServer({onData: stream => void stream.resume()});

    const result = sendPin(smtpUrl, {timeoutMs: 300});

    await expect(result).rejects.toThrow('timeout after 300 ms');
    await expect(result).rejects.not.toBeInstanceOf(SmsRefusedError);
  });

  test('reports no refusal when the connection drops after the message', async () => {
    const {smtpUrl, dropConnections} = await startSmtpServer({
      onData: stream => void stream.resume().on('end', () => dropConnections()),
    });

    const result = sendPin(smtpUrl);

    await expect(result).rejects.toThrow('did not confirm');
    await expect(result).rejects.not.toBeInstanceOf(SmsRefusedError);
  });

  test('sends consecutive messages over one connection', async () => {
    const onConnect = vi.fn((_session, callback) => callback());
    const sender = createSender((await startSmtpServer({onConnect})).smtpUrl);

    await sender.send('+255712345678', 'First');
    await sender.send('+255712345678', 'Second');

    expect(onConnect).toHaveBeenCalledOnce();
  });

  test('sends over a new connection after the gateway drops an idle one', async () => {
    const {smtpUrl, messages, dropConnections} = await startSmtpServer();
    const sender = createSender(smtpUrl);
    await sender.send('+255712345678', 'First');
    dropConnections();

    await sender.send('+255712345678', 'Second');

    expect(messages).toHaveLength(2);
  });

  test('does not repeat a message when a reused connection drops after it', async () => {
    let messageCount = 0;
    const {smtpUrl, dropConnections} = await startSmtpServer({
      onData(stream, _session, callback) {
        stream.resume().on('end', () => (++messageCount === 2 ? dropConnections() : callback()));
      },
    });
    const sender = createSender(smtpUrl);
    await sender.send('+255712345678', 'First');

    await expect(sender.send('+255712345678', 'Second')).rejects.toThrow('did not confirm');
  });

  test('sends a PIN while the gateway leaves 20 other messages unanswered', async () => {
    const {smtpUrl, messages} = await startSmtpServer({
      onRcptTo({address}, _session, callback) {
        if (address.startsWith('255712345678')) callback();
      },
    });
    const sender = createSender(smtpUrl);
    void Promise.allSettled(Array.from({length: 20}, () => sender.send('+255754111218', 'Queued')));

    await sender.send('+255712345678', 'Kabidhi PIN 481729');

    expect(messages).toHaveLength(1);
  });

  test('omits the phone from the error when the refusal quotes it', async () => {
    const {smtpUrl} = await startSmtpServer(refuseRecipient);

    const error = await sendPin(smtpUrl).catch((rejection: unknown) => rejection);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error)).not.toContain('712345678');
  });

  test('omits the text from the error when the refusal quotes it', async () => {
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
