import type { ReactNode } from 'react';

import { useFormat } from '@/lib/i18n';
import type { Kopecks } from '@domain/money';

import { Text, type TextProps } from './Text';

interface MoneyProps extends TextProps {
  amount: Kopecks;
  signed?: boolean;
  /** Leaves out the currency, for a column that names it. */
  bare?: boolean;
}

export function Money({ amount, signed, bare, ...props }: MoneyProps): ReactNode {
  const format = useFormat();
  return (
    <Text variant="strong" figures {...props}>
      {format[bare ? 'amount' : 'money'](amount, { signed })}
    </Text>
  );
}

/** Money that turns red below zero. */
export function Balance({ onNavy, ...props }: MoneyProps & { onNavy?: boolean }): ReactNode {
  const [usual, negative] = onNavy
    ? (['onNavy', 'onNavyDanger'] as const)
    : (['text', 'danger'] as const);
  return <Money {...props} color={props.amount < 0 ? negative : usual} />;
}
