import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('workspace', {
  en: {
    sections: {
      home: 'Home',
      numbers: 'Numbers',
      accounts: 'Accounts',
      reports: 'Reports',
      activity: 'Activity',
      offers: 'Offers',
      requests: 'Requests',
      documents: 'Documents',
      chat: 'Chat',
      notifications: 'Notifications',
      settings: 'Settings',
      queue: 'Queue',
      inbox: 'Inbox',
    },
    more: 'More',
    toStart: 'Go to the start page',
    notFound: { title: 'Page not found', lead: 'The link may be mistyped or out of date.' },
    crash: { title: 'Something broke', lead: 'Your data is safe. Try opening this screen again.' },
    setup: {
      title: 'Liniya is not connected yet',
      lead: 'Copy .env.example to .env, set these from your Supabase project’s API settings, and build the app again.',
    },
  },
  uk: {
    sections: {
      home: 'Головна',
      numbers: 'Номери',
      accounts: 'Рахунки',
      reports: 'Звіти',
      activity: 'Історія змін',
      offers: 'Пропозиції',
      requests: 'Заявки',
      documents: 'Документи',
      chat: 'Чат',
      notifications: 'Сповіщення',
      settings: 'Налаштування',
      queue: 'Черга',
      inbox: 'Звернення',
    },
    more: 'Ще',
    toStart: 'На головну',
    notFound: { title: 'Сторінку не знайдено', lead: 'Можливо, посилання хибне або застаріле.' },
    crash: {
      title: 'Щось зламалося',
      lead: 'Ваші дані в безпеці. Спробуйте відкрити екран ще раз.',
    },
    setup: {
      title: 'Liniya ще не підключено',
      lead: 'Скопіюйте .env.example у .env, вкажіть ці значення з налаштувань API вашого проєкту Supabase і зберіть застосунок знову.',
    },
  },
});
