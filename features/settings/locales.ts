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
    signOutEffect:
      'Збережені дані та завантажені файли буде видалено з цього пристрою. На інших пристроях вхід збережеться.',
    version: 'Liniya {{version}}',
  },
});
