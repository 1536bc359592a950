import type { Mailer } from '../../backend/src/context';

/** Prints each mail instead of sending it. */
export const terminalMailer: Mailer = {
  async sendMail({ to, text }) {
    console.log(`\nMail to ${to}\n${text}`);
  },
};
