import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('golden', {
  en: {
    title: 'Golden number',
    entry: 'Change to golden number',
    lead: 'Choose a number to reserve it for 15 minutes, free of charge.',
    reserveHint: 'Reserves it for 15 minutes',
    category: 'Category',
    categories: { silver: 'Silver', gold: 'Gold', platinum: 'Platinum' },
    pattern: {
      label: 'Digit pattern',
      placeholder: '777, 5?5 or *00',
      hint: '? stands for one digit and * for any number of them: *00 finds numbers that end in 00.',
    },
    empty: {
      title: 'No golden numbers on sale',
      hint: 'Come back later, or ask your manager when there will be more.',
    },
    noMatch: { title: 'No number matches', hint: 'Try fewer digits or another category.' },
    refused: 'The operator refused the change to {{number}}',
    hold: {
      timeLeft: 'Reserved for you',
      over: 'The 15 minutes are over, and anyone may now take this number.',
      renew: 'Reserve again',
      release: 'Cancel reservation',
      effect:
        '{{number}} stops working once the operator confirms. The SIM, tariff, services and history stay.',
      forwarders_one: '{{count, number}} number forwards calls to the old one',
      forwarders_other: '{{count, number}} numbers forward calls to the old one',
      forwardersHint: 'Update the forwarding afterwards, or those calls will be lost.',
    },
    order: {
      pending: {
        title: 'Waiting for the operator',
        hint: 'The new number stays reserved and the old one works until then. You can leave this page.',
      },
      done: {
        title: 'The number has changed',
        hint: 'Ask its holder to restart the phone. Past bills still show the old number.',
      },
      state: 'Status',
      new: 'New number',
      old: 'Old number',
      fee: 'One-time fee',
      another: 'Choose another number',
    },
    errors: {
      golden_not_reserved: 'Number no longer reserved',
      golden_taken: 'This number is no longer available. Choose another.',
      too_many_holds:
        'A company can hold {{limit}} numbers at a time. Confirm one or let it go first.',
      golden_on_other_line:
        'Another line already has the golden number. Fail that change, or correct the other line first.',
      invalid_digit_pattern: 'Use only digits, ? and *, and no more than 20',
    },
  },
  uk: {
    title: 'Золотий номер',
    entry: 'Змінити на золотий номер',
    lead: 'Виберіть номер, щоб безкоштовно забронювати його на 15 хвилин.',
    reserveHint: 'Бронює номер на 15 хвилин',
    category: 'Категорія',
    categories: { silver: 'Срібло', gold: 'Золото', platinum: 'Платина' },
    pattern: {
      label: 'Шаблон цифр',
      placeholder: '777, 5?5 або *00',
      hint: '? замінює одну цифру, * — скільки завгодно: *00 знайде номери з 00 наприкінці.',
    },
    empty: {
      title: 'Золотих номерів у продажу немає',
      hint: 'Загляньте пізніше або запитайте менеджера, коли зʼявляться нові.',
    },
    noMatch: { title: 'Таких номерів немає', hint: 'Спробуйте менше цифр або іншу категорію.' },
    refused: 'Оператор відхилив зміну на {{number}}',
    hold: {
      timeLeft: 'Бронювання діє ще',
      over: '15 хвилин минуло, і тепер цей номер може взяти будь-хто.',
      renew: 'Забронювати знову',
      release: 'Скасувати бронювання',
      effect:
        '{{number}} перестане працювати, щойно оператор підтвердить зміну. SIM, тариф, послуги та історія збережуться.',
      forwarders_one: '{{count, number}} номер переадресовує дзвінки на старий',
      forwarders_few: '{{count, number}} номери переадресовують дзвінки на старий',
      forwarders_many: '{{count, number}} номерів переадресовують дзвінки на старий',
      forwardersHint: 'Після зміни оновіть переадресацію, інакше ці дзвінки не дійдуть.',
    },
    order: {
      pending: {
        title: 'Очікуємо на оператора',
        hint: 'Новий номер заброньовано, а старий поки що працює. Сторінку можна закрити.',
      },
      done: {
        title: 'Номер змінено',
        hint: 'Попросіть працівника перезавантажити телефон. У минулих рахунках лишається старий номер.',
      },
      state: 'Статус',
      new: 'Новий номер',
      old: 'Старий номер',
      fee: 'Разова плата',
      another: 'Вибрати інший номер',
    },
    errors: {
      golden_not_reserved: 'Номер більше не заброньовано',
      golden_taken: 'Цей номер уже недоступний. Виберіть інший.',
      too_many_holds:
        'Компанія може бронювати до {{limit}} номерів одночасно. Спершу підтвердьте або скасуйте одне бронювання.',
      golden_on_other_line:
        'Золотий номер уже має інша лінія. Відхиліть цю зміну або спершу виправте дані тієї лінії.',
      invalid_digit_pattern: 'Лише цифри, ? і *, щонайбільше 20 знаків',
    },
  },
});
