import type { Database } from 'better-sqlite3';
import type { Logger } from 'pino';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `message`, and rejects otherwise. */
  sendMail(message: MailMessage): Promise<unknown>;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. `Date` satisfies this interface. */
  now(): number;
}

export interface Storage {
  database: Database;
  mediaDirectory: string;
}

/** Everything that differs between production, development and tests. */
export interface AppContext extends Storage {
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
}

export function getTimestamp(clock: Clock, offsetMs = 0): string {
  return new Date(clock.now() + offsetMs).toISOString();
}
