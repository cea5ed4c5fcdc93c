import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Loaded } from '@/components/status';
import { Divided, ListCard, ListRow, Section, SkeletonRows } from '@/components/ui';
import { SHORTFALL_TONES, shortfallOf } from '@/features/accounts';
import { useCatalogue } from '@/features/catalogue';
import { useDocuments } from '@/features/documents';
import { createSelectionHref, type LineBook } from '@/features/lines';
import { together, useNow, useToday } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { type Account, formatAccountNumber } from '@domain/account';
import type { Catalogue } from '@domain/catalogue';

import type { UnfinishedChanges } from '../api';
import { findLongPending, tallyOverLimit, tallyUnused } from '../concerns';
import { useStrings } from '../locales';
import { useEveryLine, useUnfinishedChanges } from '../store';
import { type Concern, ConcernRow } from './ConcernRow';

const MAX_NAMED_ACCOUNTS = 3;

function useAccountConcerns(accounts: Account[]): Concern[] {
  const t = useStrings();
  const format = useFormat();
  const short = accounts
    .flatMap((account) => {
      const shortfall = shortfallOf(account);
      return shortfall ? { ...account, shortfall } : [];
    })
    .sort((a, b) => a.balance - b.balance);

  if (short[0] && short.length > MAX_NAMED_ACCOUNTS) {
    const amount = format.money(sumBy(short, (account) => account.balance));
    return [
      {
        title: t('attention.accounts', { count: short.length }),
        hint: t('attention.accountsHint', { amount }),
        icon: TriangleAlert,
        tone: SHORTFALL_TONES[short[0].shortfall],
        href: `/numbers?account=${short.map(({ id }) => id).join()}&select=all`,
        sideLink: { label: t('attention.topUp'), href: '/accounts' },
      },
    ];
  }
  return short.map(({ id, accountNumber, balance, shortfall }) => ({
    title: t('attention.account', { number: formatAccountNumber(accountNumber) }),
    hint: t(`attention.${shortfall}`, { amount: format.money(balance) }),
    icon: TriangleAlert,
    tone: SHORTFALL_TONES[shortfall],
    href: `/numbers?account=${id}&select=all`,
    sideLink: { label: t('attention.topUp'), href: `/accounts/${id}` },
  }));
}

/** Documents are not cached, so the other concerns do not wait for them. */
function useDocumentConcerns(): Concern[] {
  const t = useStrings();
  const format = useFormat();
  const page = useDocuments({ states: ['pending'] }).data;
  const documents = page?.rows ?? [];
  // With another page to read, neither the count nor the nearest deadline is known.
  const hasMore = Boolean(page?.next);
  const [firstDue] = sortBy(documents, 'signBy');
  if (!firstDue) return [];
  return [
    {
      title: t(hasMore ? 'attention.moreDocuments' : 'attention.documents', {
        count: documents.length,
      }),
      hint: hasMore
        ? t('attention.moreDocumentsHint')
        : t('attention.documentsHint', { date: format.date(firstDue.signBy, 'numericDate') }),
      icon: Signature,
      tone: 'warning',
      href: documents.length === 1 ? `/documents/${firstDue.id}` : '/documents',
    },
  ];
}

interface ConcernsProps {
  accounts: Account[];
  lines: LineBook;
  catalogue: Catalogue;
  changes: UnfinishedChanges;
}

function Concerns({ accounts, lines, catalogue, changes }: ConcernsProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const today = useToday();
  const now = useNow(60_000);
  const overLimit = tallyOverLimit(lines.all);
  const unused = tallyUnused(lines.all, catalogue, now);
  const { failed } = changes;
  const waiting = findLongPending(changes, now);

  const candidates: (Concern | false)[] = [
    ...useAccountConcerns(accounts),
    overLimit.count > 0 && {
      title: t('attention.overLimit', { count: overLimit.count }),
      hint: t('attention.overLimitHint', { amount: format.money(overLimit.amount) }),
      icon: Gauge,
      tone: 'danger',
      href: '/numbers?flag=overLimit&select=all',
    },
    failed !== null && {
      title: t('attention.failed', { count: failed.count }),
      hint: t('attention.failedHint'),
      icon: CircleX,
      tone: 'danger',
      onPress: () => router.navigate(createSelectionHref(failed.msisdns)),
      sideLink: {
        label: t('attention.details'),
        href: `/activity?result=failed&from=${failed.since}&to=${today}`,
      },
    },
    waiting.count > 0 && {
      title: t('attention.waiting', { count: waiting.count }),
      hint: t('attention.waitingHint'),
      icon: Hourglass,
      tone: 'warning',
      onPress: () => router.navigate(createSelectionHref(waiting.msisdns)),
      sideLink: { label: t('attention.details'), href: '/activity?result=pending' },
    },
    unused.count > 0 && {
      title: t('attention.unused', { count: unused.count }),
      hint: t('attention.unusedHint', { count: unused.count, amount: format.money(unused.amount) }),
      icon: Moon,
      tone: 'neutral',
      href: '/numbers?flag=unused&select=all',
    },
    ...useDocumentConcerns(),
  ];
  const concerns = candidates.filter((concern) => concern !== false);

  if (concerns.length === 0) {
    return (
      <ListRow
        icon={CircleCheck}
        iconColor="success"
        title={t('attention.calm')}
        subtitle={t('attention.calmHint')}
      />
    );
  }
  return (
    <Divided>
      {concerns.map((concern) => (
        <ConcernRow key={concern.title} {...concern} />
      ))}
    </Divided>
  );
}

export function NeedsAttention({ accounts }: { accounts: Account[] }): ReactNode {
  const t = useStrings();
  const sources = together({
    lines: useEveryLine(),
    catalogue: useCatalogue(),
    changes: useUnfinishedChanges(),
  });
  return (
    <Section title={t('attention.title')} style={styles.fill}>
      <ListCard style={styles.fill}>
        <Loaded from={sources} skeleton={<SkeletonRows count={2} />}>
          {(data) => <Concerns accounts={accounts} {...data} />}
        </Loaded>
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
