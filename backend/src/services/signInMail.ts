import type { MailMessage } from '../context';
import type { Locale } from '../schemas/user';

const TRANSLATIONS = {
  ar: {
    direction: 'rtl',
    title: 'رمز الدخول إلى مدماك',
    instruction: 'أدخل هذا الرمز في التطبيق خلال 10 دقائق، ولا تشاركه مع أحد.',
    footer: 'إذا لم تطلب هذا الرمز، فتجاهل هذه الرسالة.',
  },
  en: {
    direction: 'ltr',
    title: 'Your Midmak sign-in code',
    instruction: 'Enter this code in the app within 10 minutes. Do not share it with anyone.',
    footer: 'If you did not ask for a code, you can ignore this message.',
  },
};

/** The subject and the bodies contain no text from the customer, so nothing in them needs escaping. */
export function createSignInMail(email: string, code: string, locale: Locale): MailMessage {
  const { direction, title, instruction, footer } = TRANSLATIONS[locale];
  return {
    to: email,
    subject: `${title}: ${code}`,
    text: `${title}: ${code}\n\n${instruction}\n${footer}\n`,
    html: `<div lang="${locale}" dir="${direction}" style="font-family: Tahoma, Arial, sans-serif; font-size: 16px">
  <h1 style="font-size: 20px">${title}</h1>
  <p style="font-size: 36px; font-weight: bold; letter-spacing: 6px">${code}</p>
  <p>${instruction}</p>
  <p style="font-size: 14px">${footer}</p>
</div>`,
  };
}
