import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('esim', {
  en: {
    name: 'eSIM',
    title: { physical: 'Switch to eSIM', esim: 'Move eSIM' },
    codeReady: 'Code ready',
    purpose: {
      label: 'What to do',
      physical: {
        title: 'Replace physical SIM',
        hint: 'The number, tariff and services stay',
        whyNot: 'This number is already on an eSIM',
      },
      esim: {
        title: 'Move to new device',
        hint: 'The number, tariff and services stay',
        whyNot: 'Only for a number that is on an eSIM',
      },
    },
    number: 'Number',
    device: 'The device',
    eid: {
      label: 'EID',
      digits: '{{typed}} of {{total}} digits',
      doubtful:
        'This EID may have a typo: its check digits do not match. Compare it with the device.',
      where: 'Where to find the EID',
      dial: 'Dial *#06# on the device, or look on its box.',
      iphone: 'iPhone: Settings › General › About.',
      android: 'Android: Settings › About phone › Status.',
    },
    oldSimStops: 'The old SIM stops working as soon as the new eSIM is activated.',
    confirm: {
      title: 'Is this the right number?',
      action: 'Confirm and issue code',
      voids: 'The earlier code will stop working.',
    },
    state: 'Status',
    states: { pending: 'Pending', ready: 'Ready', installed: 'Installed', expired: 'Expired' },
    code: {
      picture: 'QR code of the eSIM',
      pictureUnavailable: 'The QR code did not load. Enter the code by hand, or reload the page.',
      scan: 'On the device, join Wi-Fi, choose Add eSIM in the mobile network settings and scan this code.',
      timeLeft: 'Time left',
      secret: 'Show this code only to the person who uses the number.',
      manual: 'Or enter it by hand',
      whole: 'Activation code',
      address: 'SM-DP+ address',
      matchingId: 'Matching ID',
    },
    pending: {
      title: 'The operator is preparing the code',
      hint: 'It will appear here and last 24 hours. You can leave this page and come back.',
    },
    installed: {
      title: 'The eSIM is installed',
      hint: 'The number now works on the device below, and the old SIM no longer does.',
    },
    expired: {
      title: 'The code has expired',
      hint: 'It was not used within 24 hours, so the SIM has not changed. You can issue a new one.',
    },
    refused: 'The operator refused the eSIM order',
    voided: {
      title: 'The code was cancelled',
      newCode: 'A newer code has replaced it.',
      lineStopped: 'The number was suspended or blocked before the code was used.',
      coordinatorRevoked: 'The coordinator who ordered it no longer has access.',
    },
    newCode: 'Issue a new code',
    errors: {
      eid_length: 'The EID must be exactly 32 digits',
      eid_not_digits: 'An EID has only digits',
    },
  },
  uk: {
    name: 'eSIM',
    title: { physical: 'Перейти на eSIM', esim: 'Перенести eSIM' },
    codeReady: 'Код готовий',
    purpose: {
      label: 'Що зробити',
      physical: {
        title: 'Замінити фізичну SIM',
        hint: 'Номер, тариф і послуги збережуться',
        whyNot: 'Цей номер уже на eSIM',
      },
      esim: {
        title: 'Перенести на новий пристрій',
        hint: 'Номер, тариф і послуги збережуться',
        whyNot: 'Лише для номера, який уже на eSIM',
      },
    },
    number: 'Номер',
    device: 'Пристрій',
    eid: {
      label: 'EID',
      digits: '{{typed}} із {{total}} цифр',
      doubtful: 'Схоже, в EID помилка: контрольні цифри не збігаються. Звірте його з пристроєм.',
      where: 'Де знайти EID',
      dial: 'Наберіть *#06# на пристрої або погляньте на коробку.',
      iphone: 'iPhone: Параметри › Загальні › Про пристрій.',
      android: 'Android: Налаштування › Про телефон › Стан.',
    },
    oldSimStops: 'Стара SIM перестане працювати, щойно нову eSIM буде активовано.',
    confirm: {
      title: 'Номер правильний?',
      action: 'Підтвердити й видати код',
      voids: 'Попередній код перестане діяти.',
    },
    state: 'Статус',
    states: {
      pending: 'В обробці',
      ready: 'Готовий',
      installed: 'Установлено',
      expired: 'Недійсний',
    },
    code: {
      picture: 'QR-код eSIM',
      pictureUnavailable: 'QR-код не завантажився. Введіть код вручну або оновіть сторінку.',
      scan: 'Підключіть пристрій до Wi-Fi, виберіть «Додати eSIM» у налаштуваннях мережі та зіскануйте цей код.',
      timeLeft: 'Діє ще',
      secret: 'Показуйте цей код лише тому, хто користується номером.',
      manual: 'Або введіть вручну',
      whole: 'Код активації',
      address: 'Адреса SM-DP+',
      matchingId: 'Ідентифікатор (Matching ID)',
    },
    pending: {
      title: 'Оператор готує код',
      hint: 'Він зʼявиться тут і діятиме 24 години. Сторінку можна закрити й повернутися пізніше.',
    },
    installed: {
      title: 'eSIM установлено',
      hint: 'Номер працює на вказаному пристрої, а стара SIM — уже ні.',
    },
    expired: {
      title: 'Термін дії коду минув',
      hint: 'Ним не скористалися протягом 24 годин, тож SIM не змінилася. Можна видати новий.',
    },
    refused: 'Оператор відхилив замовлення eSIM',
    voided: {
      title: 'Код скасовано',
      newCode: 'Його замінив новіший код.',
      lineStopped: 'Номер призупинили або заблокували, перш ніж кодом скористалися.',
      coordinatorRevoked: 'Координатор, який його замовив, більше не має доступу.',
    },
    newCode: 'Видати новий код',
    errors: {
      eid_length: 'EID має складатися рівно з 32 цифр',
      eid_not_digits: 'EID містить лише цифри',
    },
  },
});
