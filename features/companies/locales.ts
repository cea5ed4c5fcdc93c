import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('companies', {
  en: { company: 'Company', none: 'No companies are assigned to you yet.' },
  uk: { company: 'Компанія', none: 'За вами ще не закріплено жодної компанії.' },
});
