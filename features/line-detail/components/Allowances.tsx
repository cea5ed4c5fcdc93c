import type { ReactNode } from 'react';

import { Column, Row, Section, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';

import { useStrings } from '../locales';
import type { OpenLine } from '../store';
import { Tile } from './Surfaces';

const MEGABYTE = 1024 ** 2;

/** What is left of the tariff, as far as the operator has said. */
export function Allowances({ line }: OpenLine): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const data = (megabytes: number): string =>
    megabytes ? format.bytes(megabytes * MEGABYTE) : '0';
  const known = [
    { name: t('allowances.minutes'), left: line.remainingMinutes, word: format.count },
    { name: t('allowances.data'), left: line.remainingDataMb, word: data },
    { name: t('allowances.sms'), left: line.remainingSms, word: format.count },
  ].flatMap(({ name, left, word }) => (left === null ? [] : { name, left, text: word(left) }));
  if (known.length === 0) return null;

  return (
    <Section title={t('allowances.title')}>
      <Tile>
        <Row top>
          {known.map(({ name, left, text }) => (
            <Column key={name} grow accessible>
              <Text variant="heading" color={left > 0 ? 'navy' : 'danger'} align="center">
                {text}
              </Text>
              <Text variant="caption" color="muted" align="center">
                {name}
              </Text>
            </Column>
          ))}
        </Row>
      </Tile>
    </Section>
  );
}
