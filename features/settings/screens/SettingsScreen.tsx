import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { RadioRow } from '@/components/form';
import { Screen } from '@/components/shell';
import { Columns, CopyFact, Fact, ListCard, Section, Text } from '@/components/ui';
import { useProfile } from '@/context/session';
import { CategorySwitches } from '@/features/notifications';
import { chooseLanguage, useCommonStrings, useFormat } from '@/lib/i18n';
import { LANGUAGE_NAMES, languageSchema } from '@domain/language';
import type { Coordinator } from '@domain/profile';

import { SignOutButton } from '../components/SignOutButton';
import { useStrings } from '../locales';

function CompanySection({ company }: Pick<Coordinator, 'company'>): ReactNode {
  const t = useStrings();
  const { manager } = company;
  return (
    <Section title={t('company')}>
      <ListCard>
        <Fact name={t('companyName')} value={company.name} />
        <Fact name={t('taxCode')} value={company.taxCode} />
        <Fact name={t('address')} value={company.legalAddress} />
        {manager && (
          <CopyFact name={`${t('roles.manager')} · ${manager.fullName}`} value={manager.email} />
        )}
      </ListCard>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const profile = useProfile();
  const coordinator = profile.role === 'coordinator' ? profile : null;

  return (
    <Screen inMoreMenu={profile.role === 'coordinator'} title={t('title')}>
      <Columns>
        <>
          <Section title={t('profile')}>
            <ListCard>
              <Fact name={t('name')} value={profile.fullName} />
              <Fact name={t('email')} value={profile.email} />
              <Fact name={t('role')} value={t(`roles.${profile.role}`)} />
              {coordinator?.lastLoginAt && (
                <Fact name={t('lastSignIn')} value={format.moment(coordinator.lastLoginAt)} />
              )}
            </ListCard>
          </Section>
          {coordinator && <CompanySection company={coordinator.company} />}
        </>
        <>
          {coordinator && <CategorySwitches />}
          <Section title={common('language')}>
            <ListCard role="radiogroup" aria-label={common('language')}>
              {languageSchema.options.map((language) => (
                <RadioRow
                  key={language}
                  title={LANGUAGE_NAMES[language]}
                  checked={language === format.language}
                  onChange={() => chooseLanguage(language)}
                />
              ))}
            </ListCard>
          </Section>
          <SignOutButton />
          <Text variant="caption" color="muted" align="center">
            {t('version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </>
      </Columns>
    </Screen>
  );
}
