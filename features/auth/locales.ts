import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('auth', {
  en: {
    signIn: 'Sign in',
    tagline: 'Every company number, in hand',
    email: 'Work e-mail',
    emailHint: 'We’ll send a one-time code. No password needed.',
    sendCode: 'Send code',
    enterCode: 'I already have a code',
    otherEmail: 'Use another e-mail',
    code: {
      title: 'Check your mail',
      lead: 'We sent a code and a sign-in link to {{email}}',
      label: 'Code from the e-mail',
      resend: 'Send a new code',
      resendIn: 'New code in {{time}}',
      resent: 'A new code is on its way',
    },
    link: {
      title: 'Welcome back',
      lead: 'One tap signs you in on this device.',
      again: 'Get a new code',
    },
    unknown: {
      title: 'Not a registered coordinator',
      lead: '{{email}} is not on our list. Register as your company’s coordinator on the operator’s business website, then sign in here.',
    },
    signOut: 'Sign out',
    errors: {
      not_registered: 'Not a registered coordinator',
      invalid_code: 'Enter the 6 digits from the e-mail',
      sign_in_code_refused: 'This code is wrong or has expired. Check it, or ask for a new one.',
      sign_in_link_refused: 'This link has expired or was already used. Get a new code.',
    },
  },
  uk: {
    signIn: 'Увійти',
    tagline: 'Усі номери компанії — під рукою',
    email: 'Робоча пошта',
    emailHint: 'Надішлемо одноразовий код. Пароль не потрібен.',
    sendCode: 'Надіслати код',
    enterCode: 'Я вже маю код',
    otherEmail: 'Вказати іншу пошту',
    code: {
      title: 'Перевірте пошту',
      lead: 'Ми надіслали код і посилання для входу на {{email}}',
      label: 'Код із листа',
      resend: 'Надіслати новий код',
      resendIn: 'Новий код через {{time}}',
      resent: 'Новий код уже надіслано',
    },
    link: {
      title: 'З поверненням',
      lead: 'Один дотик — і ви увійдете на цьому пристрої.',
      again: 'Отримати новий код',
    },
    unknown: {
      title: 'Координатора не зареєстровано',
      lead: 'Адреси {{email}} немає в нашому списку. Зареєструйтеся координатором компанії на сайті оператора для бізнесу, а потім увійдіть тут.',
    },
    signOut: 'Вийти',
    errors: {
      not_registered: 'Координатора не зареєстровано',
      invalid_code: 'Введіть 6 цифр із листа',
      sign_in_code_refused: 'Код хибний або вже не діє. Перевірте його чи замовте новий.',
      sign_in_link_refused: 'Посилання вже використано або воно не діє. Отримайте новий код.',
    },
  },
});
