import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('activity', {
  en: {
    title: 'Activity',
    subtitle: 'Who changed what, in Kyiv time',
    today: 'Today',
    yesterday: 'Yesterday',
    operator: 'Operator',
    threshold: 'Low-balance warning',
    warnBelow: 'Warn below',
    off: 'Off',
    counts: {
      pending: '{{count, number}} pending',
      done: '{{count, number}} done',
      failed: '{{count, number}} failed',
    },
    filters: {
      kind: 'Kind',
      person: 'Person',
      result: 'Result',
      number: 'Number',
      findNumber: 'Number or name',
      noNumber: 'No number matches',
      firstOf: 'First {{shown}} of {{count, number}}. Type to narrow the list.',
      clear: 'Clear filters',
    },
    empty: {
      title: 'No changes in the last 12 months',
      hint: 'Every change to a number appears here, with who made it and how it ended.',
    },
    noMatch: { title: 'No changes match', hint: 'Try another period, or fewer filters.' },
  },
  uk: {
    title: 'Історія змін',
    subtitle: 'Хто й що змінив, за київським часом',
    today: 'Сьогодні',
    yesterday: 'Учора',
    operator: 'Оператор',
    threshold: 'Попередження про баланс',
    warnBelow: 'Поріг',
    off: 'Вимкнено',
    counts: {
      pending: 'В обробці: {{count, number}}',
      done: 'Виконано: {{count, number}}',
      failed: 'Не виконано: {{count, number}}',
    },
    filters: {
      kind: 'Вид',
      person: 'Автор',
      result: 'Результат',
      number: 'Номер',
      findNumber: 'Номер або імʼя',
      noNumber: 'Такого номера немає',
      firstOf: 'Перші {{shown}} із {{count, number}}. Уточніть пошук.',
      clear: 'Скинути фільтри',
    },
    empty: {
      title: 'За останні 12 місяців змін не було',
      hint: 'Тут зʼявляється кожна зміна номера: хто її зробив і чим вона завершилася.',
    },
    noMatch: { title: 'Таких змін немає', hint: 'Спробуйте інший період або менше фільтрів.' },
  },
});
