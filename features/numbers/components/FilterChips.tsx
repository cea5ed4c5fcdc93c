import { type ReactNode, useMemo } from 'react';

import { FilterChip, type FilterOption } from '@/components/form';
import { serverNow } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { formatAccountNumber } from '@domain/account';
import { lineStatusSchema, STATUS_NAMES } from '@domain/line';

import { countByValue, FLAGS } from '../filter';
import { useStrings } from '../locales';
import type { Contract } from '../use-matches';
import type { ChangeView } from '../use-view';
import { costCentreId, type Filter, FILTERS, type NumbersView } from '../view';

interface FilterChipsProps {
  contract: Contract;
  view: NumbersView;
  onChange: ChangeView;
}

type Choices = Record<Filter, (FilterOption<string> & { onlyIfUsed?: boolean })[]>;

function useChoices({ book, accounts, catalogue }: Contract): Choices {
  const t = useStrings();
  const { language } = useFormat();
  return useMemo(() => {
    const costCentres = [...new Set(book.all.map((line) => line.costCentre))]
      .filter((name) => name !== null)
      .sort(new Intl.Collator(language).compare);
    return {
      status: lineStatusSchema.options.map((value) => ({
        value,
        label: STATUS_NAMES[value][language],
      })),
      tariff: catalogue.tariffs.map(({ id, name }) => ({
        value: id,
        label: name[language],
        onlyIfUsed: true,
      })),
      account: accounts.map(({ id, accountNumber, name }) => ({
        value: id,
        label: [formatAccountNumber(accountNumber), name].filter(Boolean).join(' · '),
      })),
      costCentre: [null, ...costCentres].map((name) => ({
        value: costCentreId(name),
        label: name ?? t('noCostCentre'),
      })),
      flag: FLAGS.map((value) => ({ value, label: t(`flags.${value}`) })),
    };
  }, [book.all, accounts, catalogue, language, t]);
}

export function FilterChips({ contract, view, onChange }: FilterChipsProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { all, complete } = contract.book;
  const choices = useChoices(contract);
  const filters = useMemo(
    () => FILTERS.map((name) => ({ name, counts: countByValue(all, name, serverNow()) })),
    [all],
  );

  return filters.map(({ name, counts }) => (
    <FilterChip
      key={name}
      label={t(`filters.${name}`)}
      options={choices[name]
        .filter(
          ({ value, onlyIfUsed }) => !onlyIfUsed || counts.has(value) || view[name].includes(value),
        )
        .map(({ value, label }) => ({
          value,
          label,
          note: complete ? format.count(counts.get(value) ?? 0) : undefined,
        }))}
      values={view[name]}
      onChange={(values) => onChange({ [name]: values })}
    />
  ));
}
