import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('settings', {
  en: {
    title: 'Settings',
    profile: 'Profile',
    name: 'Name',
    email: 'E-mail',
    role: 'Role',
    roles: { coordinator: 'Coordinator', manager: 'Account manager', support: 'Support operator' },
    lastSignIn: 'Last sign-in',
    company: 'Company',
    companyName: 'Name',
    taxCode: 'Tax code',
    address: 'Legal address',
    signOut: 'Sign out',
    signOutQuestion: 'Sign out?',
    unsent_one: '{{count, number}} chat message has not been sent. Signing out deletes it.',
    unsent_other: '{{count, number}} chat messages have not been sent. Signing out deletes them.',
    signOutEffect:
      'The offline copy of your data and downloaded files are removed from this device. Your other devices stay signed in.',
    version: 'Liniya {{version}}',
  },
  uk: {
    title: 'Налаштування',
    profile: 'Профіль',
    name: 'Імʼя',
    email: 'Пошта',
    role: 'Роль',
    roles: {
      coordinator: 'Координатор',
      manager: 'Персональний менеджер',
      support: 'Оператор підтримки',
    },
    lastSignIn: 'Останній вхід',
    company: 'Компанія',
    companyName: 'Назва',
    taxCode: 'Код ЄДРПОУ',
    address: 'Юридична адреса',
    signOut: 'Вийти',
    signOutQuestion: 'Вийти?',
    unsent_one: 'Якщо вийти, буде видалено {{count, number}} ненадіслане повідомлення в чаті.',
    unsent_few: 'Якщо вийти, буде видалено {{count, number}} ненадіслані повідомлення в чаті.',
    unsent_many: 'Якщо вийти, буде видалено {{count, number}} ненадісланих повідомлень у чаті.',
    signOutEffect:
      'Збережені дані та завантажені файли буде видалено з цього пристрою. На інших пристроях вхід збережеться.',
    version: 'Liniya {{version}}',
  },
});
