import { randomInt } from 'node:crypto';

import { z } from 'zod';

import { ApiError } from '../apiError';
import { type AppContext, getTimestamp } from '../context';
import { createSession } from './accounts';
import { computeSha256 } from './hash';
import { createSignInMail } from './signInMail';
import {
  deleteSignInCode,
  insertSignInCode,
  listSignInCodes,
  setRemainingAttemptCount,
  type SignInCodeRow,
} from '../db/signInCodes';
import { runInTransaction } from '../db/statements';
import { CODE_LIFETIME_MS, CODE_LIMITS_PER_EMAIL, MAX_CODE_ATTEMPT_COUNT } from '../limits';
import type { Session } from '../schemas/auth';
import type { Locale } from '../schemas/user';

const CODE_DIGIT_COUNT = 6;

// The message and the other properties of an SMTP error can quote the recipient, so they must not be logged.
const loggableMailErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

function generateCode(): string {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
}

/** `recentCodes` is ordered newest first. */
function enforceEmailRateLimit(recentCodes: SignInCodeRow[], nowMs: number): void {
  const waitTimesMs = CODE_LIMITS_PER_EMAIL.map(({ windowMs, maxCount }) => {
    const oldestCountedCode = recentCodes[maxCount - 1];
    return oldestCountedCode ? Date.parse(oldestCountedCode.createdAt) + windowMs - nowMs : 0;
  });
  const waitSeconds = Math.ceil(Math.max(...waitTimesMs) / 1000);
  if (waitSeconds > 0) {
    throw new ApiError('rateLimited', 'Too many codes were requested for this address', {
      field: 'email',
      headers: { 'Retry-After': String(waitSeconds) },
    });
  }
}

export async function sendSignInCode(context: AppContext, email: string, locale: Locale): Promise<void> {
  const { database, mailer, clock, logger } = context;
  enforceEmailRateLimit(listSignInCodes(database, email), clock.now());

  // The row is stored before the mail is sent, so that concurrent requests count towards the limit.
  const code = generateCode();
  const codeId = insertSignInCode(database, {
    email,
    locale,
    codeHash: computeSha256(code),
    remainingAttemptCount: MAX_CODE_ATTEMPT_COUNT,
    createdAt: getTimestamp(clock),
  });

  try {
    await mailer.sendMail(createSignInMail(email, code, locale));
  } catch (error) {
    logger.error({ smtp: loggableMailErrorSchema.parse(error) }, 'Sign-in mail failed');
    deleteSignInCode(database, codeId);
    throw new ApiError('mailFailed', 'The mail server did not accept the message');
  }
}

export function redeemSignInCode(context: AppContext, email: string, code: string): Session {
  const { database, clock } = context;
  const [latestCode] = listSignInCodes(database, email);

  if (!latestCode?.remainingAttemptCount || latestCode.createdAt <= getTimestamp(clock, -CODE_LIFETIME_MS)) {
    throw new ApiError('codeExpired', 'This address has no valid code; request a new one', { field: 'code' });
  }
  if (latestCode.codeHash !== computeSha256(code)) {
    const remainingAttemptCount = latestCode.remainingAttemptCount - 1;
    setRemainingAttemptCount(database, latestCode.id, remainingAttemptCount);
    const errorCode = remainingAttemptCount > 0 ? 'invalidCode' : 'codeExpired';
    throw new ApiError(errorCode, `code is wrong; remaining attempts: ${remainingAttemptCount}`, { field: 'code' });
  }

  return runInTransaction(database, () => {
    setRemainingAttemptCount(database, latestCode.id, 0);
    return createSession(context, email, latestCode.locale);
  });
}
