import { createTransport } from 'nodemailer';

import type { Mailer } from '../context';

// Shorter than the app's 10 s request timeout, so the customer gets the mailFailed response.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from },
  );
}
