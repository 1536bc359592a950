import { useState } from 'react';
import * as v from 'valibot';

import { extractDigits } from '@/domain/input/numbers';
import { normalizeDigits } from '@/domain/input/text';
import { ApiError, hasErrorCode } from '@/services/api/apiError';
import { reportError } from '@/services/platform/reportError';
import { setPreferences } from '@/stores/preferencesStore';
import { requestSignInCode, signIn } from '@/stores/sessionActions';
import type { Locale } from '@/types/entities';

export const CODE_LENGTH = 6;

type FieldErrorCode = 'emailEmpty' | 'emailInvalid' | 'codeIncomplete';
type RequestName = 'sendCode' | 'verifyCode';

/** The state of Sign-in: first the address, then the code that was mailed to it. */
export function useSignInForm() {
  const [typedEmail, setTypedEmail] = useState('');
  const [code, setCode] = useState('');
  const [codeSentAtMs, setCodeSentAtMs] = useState<number | null>(null);
  const [chosenLocale, setChosenLocale] = useState<Locale | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [fieldErrorCode, setFieldErrorCode] = useState<FieldErrorCode | null>(null);
  const [failure, setFailure] = useState<{ requestName: RequestName; error: unknown } | null>(null);
  const email = normalizeDigits(typedEmail).toLowerCase();

  function clearErrors(): void {
    setFieldErrorCode(null);
    setFailure(null);
  }

  async function runRequest(requestName: RequestName, sendRequest: () => Promise<void>): Promise<boolean> {
    clearErrors();
    setIsBusy(true);
    try {
      await sendRequest();
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) reportError(error);
      // An empty field lets the next code be typed or pasted at once.
      if (hasErrorCode(error, 'invalidCode', 'codeExpired')) setCode('');
      setFailure({ requestName, error });
      return false;
    } finally {
      setIsBusy(false);
    }
  }

  function sendCode(): Promise<boolean> {
    return runRequest('sendCode', async () => {
      await requestSignInCode(email);
      setCode('');
      setCodeSentAtMs(Date.now());
    });
  }

  function submitEmail(): void {
    if (isBusy) return;
    if (v.is(v.pipe(v.string(), v.rfcEmail(), v.regex(/\.[a-z]{2,}$/i)), email)) void sendCode();
    else setFieldErrorCode(email === '' ? 'emailEmpty' : 'emailInvalid');
  }

  function verifyCode(digits: string): void {
    if (digits.length < CODE_LENGTH) setFieldErrorCode('codeIncomplete');
    else void runRequest('verifyCode', () => signIn(email, digits, chosenLocale));
  }

  function changeEmail(text: string): void {
    if (isBusy) return;
    setTypedEmail(text);
    clearErrors();
  }

  /** The last digit submits the code, whether it was typed, pasted or filled in by the system. */
  function changeCode(text: string): void {
    const digits = extractDigits(text).slice(0, CODE_LENGTH);
    if (isBusy || digits === code) return;
    setCode(digits);
    clearErrors();
    if (digits.length === CODE_LENGTH) verifyCode(digits);
  }

  function retryRequest(): void {
    if (hasErrorCode(failure?.error, 'invalidCode')) clearErrors();
    else if (failure?.requestName === 'sendCode' || hasErrorCode(failure?.error, 'codeExpired')) void sendCode();
    else verifyCode(code);
  }

  return {
    typedEmail,
    email,
    code,
    codeSentAtMs,
    isBusy,
    fieldErrorCode,
    failure,
    changeEmail,
    submitEmail,
    changeCode,
    submitCode: () => verifyCode(code),
    sendCode,
    retryRequest,
    returnToEmail(): void {
      clearErrors();
      setCodeSentAtMs(null);
    },
    chooseLocale(locale: Locale): void {
      setChosenLocale(locale);
      setPreferences({ locale });
    },
  };
}

export type SignInForm = ReturnType<typeof useSignInForm>;
