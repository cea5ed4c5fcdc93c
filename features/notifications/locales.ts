import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('notifications', {
  en: {
    title: 'Notifications',
    unread: 'Unread',
    readAll: 'Mark all as read',
    empty: {
      title: 'No notifications yet',
      hint: 'Finished changes, limit warnings, reports and replies will appear here.',
    },
    switchesLead: 'Notifications that you turn on arrive in the app and by e-mail.',
    categories: {
      changes: 'Finished and failed changes',
      limits: 'Limits and low balance',
      reports: 'Ready and failed reports',
      requests: 'Request updates',
      documents: 'Documents to sign',
      chat: 'Chat replies',
    },
  },
  uk: {
    title: 'Сповіщення',
    unread: 'Непрочитане',
    readAll: 'Позначити всі прочитаними',
    empty: {
      title: 'Сповіщень ще немає',
      hint: 'Тут зʼявляться виконані зміни, попередження про ліміти, звіти та відповіді.',
    },
    switchesLead: 'Увімкнені сповіщення надходять у застосунок і на пошту.',
    categories: {
      changes: 'Результати змін',
      limits: 'Ліміти та низький баланс',
      reports: 'Готовність звітів',
      requests: 'Оновлення заявок',
      documents: 'Документи на підпис',
      chat: 'Відповіді в чаті',
    },
  },
});
