import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Panel, Row, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { FACT_NAMES } from '@domain/change-wording';

import { FIELDS } from '../columns';
import { useStrings } from '../locales';

/** The columns that a file may have, each with a value as it could be typed. */
export function ExampleTable(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { wide } = useLayout();
  return (
    <Panel>
      <Row wrap top gap="md">
        {FIELDS.map((field) => (
          <Column key={field} style={wide ? styles.quarter : styles.half}>
            <Text variant="label" color="navy">
              {format.pick(FACT_NAMES[field])}
            </Text>
            <Text variant="caption" color="muted">
              {t(`file.example.${field}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: '45%', flexGrow: 1, gap: 2 },
  quarter: { flex: 1, gap: 2 },
});
