import { memo, type ReactNode, useMemo } from 'react';

import { FilterChip, type FilterOption } from '@/components/form';
import type { LineBook } from '@/features/lines';
import { serverNow } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { formatAccountNumber } from '@domain/account';
import { lineStatusSchema, STATUS_NAMES } from '@domain/line';

import { countByValue, FLAGS } from '../filter';
import { useStrings } from '../locales';
import type { Contract } from '../use-matches';
import type { ChangeView } from '../use-view';
import { costCentreId, EVERY_LINE, type Filter, FILTERS, type NumbersView } from '../view';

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

interface LineFilterChipProps {
  name: Filter;
  choices: Choices[Filter];
  book: LineBook;
  values: string[];
  onChange: ChangeView;
}

const LineFilterChip = memo(function LineFilterChip({
  name,
  choices,
  book,
  values,
  onChange,
}: LineFilterChipProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const counts = useMemo(() => countByValue(book.all, name, serverNow()), [book.all, name]);
  return (
    <FilterChip
      label={t(`filters.${name}`)}
      options={choices
        .filter(
          ({ value, onlyIfUsed }) => !onlyIfUsed || counts.has(value) || values.includes(value),
        )
        .map(({ value, label }) => ({
          value,
          label,
          note: book.complete ? format.count(counts.get(value) ?? 0) : undefined,
        }))}
      values={values}
      onChange={(nextValues) => onChange({ [name]: nextValues })}
    />
  );
});

export function FilterChips({ contract, view, onChange }: FilterChipsProps): ReactNode {
  const choices = useChoices(contract);
  return FILTERS.map((name) => (
    <LineFilterChip
      key={name}
      name={name}
      choices={choices[name]}
      book={contract.book}
      // The constant empty array lets an unused filter skip rendering.
      values={view[name].length > 0 ? view[name] : EVERY_LINE[name]}
      onChange={onChange}
    />
  ));
}
