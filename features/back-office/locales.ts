import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('backOffice', {
  en: {
    title: 'Queue',
    tabs: {
      requests: 'Requests',
      changes: 'Line changes',
      documents: 'Documents',
      reports: 'Reports',
    },
  },
  uk: {
    title: 'Черга',
    tabs: {
      requests: 'Заявки',
      changes: 'Зміни номерів',
      documents: 'Документи',
      reports: 'Звіти',
    },
  },
});
