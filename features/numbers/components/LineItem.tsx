import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/form';
import { Column, Divider, Row, Text, Touchable } from '@/components/ui';
import { lineName, StatusBadge } from '@/features/lines';
import { space } from '@/lib/theme';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { setSelected } from '../selection';
import { PendingMark, Spend } from './LineMarks';

export const ITEM_HEIGHT = 68;

interface LineItemProps {
  line: Line;
  tariff: string;
  /** Undefined outside selection mode, when a press opens the line. */
  selected: boolean | undefined;
  gutter: number;
}

export const LineItem = memo(function LineItem({
  line,
  tariff,
  selected,
  gutter,
}: LineItemProps): ReactNode {
  const toggle = (): void => setSelected([line], !selected);
  const action =
    selected === undefined
      ? { href: `/numbers/${line.id}` }
      : ({ role: 'checkbox', 'aria-checked': selected, onPress: toggle } as const);
  return (
    <>
      <Touchable {...action} feedback="tint" style={[styles.item, { paddingHorizontal: gutter }]}>
        {selected !== undefined && <CheckMark checked={selected} />}
        <Column grow gap="xs">
          <Row>
            <Row grow gap="xs">
              <Text variant="strong" numberOfLines={2}>
                {lineName(line)}
              </Text>
              <PendingMark line={line} />
            </Row>
            <Spend line={line} />
          </Row>
          <Row>
            <Row grow wrap style={styles.facts}>
              {line.label !== null && (
                <Text variant="caption" color="muted">
                  {formatPhone(line.msisdn)}
                </Text>
              )}
              <Text variant="caption" color="muted" numberOfLines={1}>
                {tariff}
              </Text>
            </Row>
            <StatusBadge status={line.status} />
          </Row>
        </Column>
      </Touchable>
      <View style={{ marginHorizontal: gutter }}>
        <Divider />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  item: {
    minHeight: ITEM_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm + 2,
    outlineOffset: -2,
  },
  facts: { rowGap: 0 },
});
