import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('lines', {
  en: {
    monthlyDifference: 'Monthly difference',
    oneTimeFee: 'One-time fee',
    errors: {
      change_in_progress: 'A change is already in progress',
      line_active: 'The number is already active',
      line_suspended: 'The number is suspended. Resume it to make changes.',
      line_blocked: 'The operator has blocked this number',
      line_pending: 'The number is waiting for the operator',
      no_change: 'It is already set this way',
      not_offered: 'The operator no longer offers this',
      price_changed: 'The price has changed. Check the new one and confirm again.',
      forward_to_self: 'A number cannot forward calls to itself',
      changed_since: 'A colleague has just changed this. Check it and save again.',
      too_many_lines: 'That is too many numbers for one change',
      label_too_long: 'A label can be at most 60 characters',
      cost_centre_too_long: 'A cost centre can be at most 60 characters',
      limit_not_positive: 'A limit must be more than zero',
    },
  },
  uk: {
    monthlyDifference: 'Різниця на місяць',
    oneTimeFee: 'Разова плата',
    errors: {
      change_in_progress: 'Зміна вже виконується',
      line_active: 'Номер уже активний',
      line_suspended: 'Номер призупинено. Відновіть його, щоб вносити зміни.',
      line_blocked: 'Оператор заблокував цей номер',
      line_pending: 'Номер очікує на підтвердження оператора',
      no_change: 'Це вже так налаштовано',
      not_offered: 'Оператор більше цього не пропонує',
      price_changed: 'Ціна змінилася. Перевірте нову та підтвердьте ще раз.',
      forward_to_self: 'Номер не може переадресовувати дзвінки на себе',
      changed_since: 'Ці дані щойно змінив хтось із колег. Перевірте та збережіть ще раз.',
      too_many_lines: 'Забагато номерів для однієї зміни',
      label_too_long: 'Підпис може мати щонайбільше 60 символів',
      cost_centre_too_long: 'Назва центру витрат може мати щонайбільше 60 символів',
      limit_not_positive: 'Ліміт має бути більшим за нуль',
    },
  },
});
