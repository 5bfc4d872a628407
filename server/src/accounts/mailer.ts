import {LIMITS} from '@running-q/contract';
import {createTransport} from 'nodemailer';
import {SECOND} from '../time';

export type Mailer = {
  sendCode: (address: string, code: string) => Promise<void>;
};

/** Short enough that a silent mail server fails before the app stops waiting. */
const TIMEOUT = 10 * SECOND;

export const smtpMailer = (
  url: string,
  from: string,
  timeout = TIMEOUT,
): Mailer => {
  // Given a URL, nodemailer takes its options from the query alone.
  const server = new URL(url);
  for (const option of [
    'dnsTimeout',
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    server.searchParams.set(option, String(timeout));
  }
  const transport = createTransport(server.href);

  return {
    async sendCode(address, code) {
      await transport.sendMail({
        from,
        // As an object, the address is never parsed as a list.
        to: {name: '', address},
        subject: `${code} is your Running Q code`,
        text: `Your Running Q code is ${code}.\n\nIt works once, for ${LIMITS.codeMinutes} minutes. If you didn't ask for it, you can ignore this mail.\n`,
      });
    },
  };
};
