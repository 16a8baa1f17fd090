import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

const OTP = /^\d{6}\b/;

interface HeldMessage {
  phone: string;
  accept(): void;
}

/** An SMTP server that records each accepted message under its recipient's phone. */
export async function startLocalSmsGateway() {
  const textsByPhone = new Map<string, string[]>();
  const listTexts = (phone: string) => textsByPhone.get(phone) ?? [];
  let hold: {messages: HeldMessage[]; includesOtps: boolean} | null = null;

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, {envelope}, callback) {
      const source = await readText(stream).catch(() => null);
      if (source === null) return;
      const phone = `+${envelope.rcptTo[0]?.address.split('@')[0]}`;
      const text = source.slice(source.indexOf('\r\n\r\n')).replaceAll('=\r\n', '').trim();
      function accept() {
        textsByPhone.set(phone, [...listTexts(phone), text]);
        callback();
      }
      if (hold && (hold.includesOtps || !OTP.test(text))) hold.messages.push({phone, accept});
      else accept();
    },
  });
  // A killed client resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    listTexts,
    readOtp: (phone: string) =>
      listTexts(phone)
        .flatMap(text => OTP.exec(text) ?? [])
        .at(-1),
    /** Until `stopHolding`, a message gets no answer and joins the returned array. */
    startHolding({includesOtps = false} = {}): HeldMessage[] {
      hold = {messages: [], includesOtps};
      return hold.messages;
    },
    stopHolding() {
      hold = null;
    },
    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}

export type LocalSmsGateway = Awaited<ReturnType<typeof startLocalSmsGateway>>;
