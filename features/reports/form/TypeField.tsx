import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { RadioCard, useField } from '@/components/form';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { colors, radius, shadows, space } from '@/lib/theme';
import { type ReportType, reportTypeSchema, TYPES_BY_LINE } from '@domain/report';
import { REPORT_NAMES } from '@domain/report-wording';

import { useStrings } from '../locales';
import { TYPE_ICONS } from '../naming';
import type { FieldsProps } from './use-report-form';

interface OptionProps {
  type: ReportType;
  title: string;
  checked: boolean;
  disabled: boolean;
  onChange: () => void;
}

function TypeCard({ type, ...card }: OptionProps): ReactNode {
  const t = useStrings();
  const hint = card.disabled ? t('form.wholeAccounts') : t(`typeHints.${type}`);
  return <RadioCard {...card} icon={TYPE_ICONS[type]} subtitle={hint} />;
}

function TypeTile({ type, title, checked, disabled, onChange }: OptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      disabled={disabled}
      feedback={checked ? 'fade' : 'tint'}
      onPress={onChange}
      style={[styles.tile, checked && styles.checked]}
    >
      <Icon glyph={TYPE_ICONS[type]} size={22} />
      <Text variant="label" color="navy" align="center">
        {title}
      </Text>
    </Touchable>
  );
}

/** Cards that explain the types on a phone. When wide, one row of tiles, and the preview explains. */
export function TypeField({ control }: FieldsProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { wide } = useLayout();
  const { value, onChange } = useField(control, 'type');
  const lineId = useWatch({ control, name: 'lineId' });
  const Option = wide ? TypeTile : TypeCard;
  return (
    <Column
      gap={wide ? 'sm' : 'md'}
      role="radiogroup"
      aria-label={t('type')}
      style={wide && styles.tiles}
    >
      {reportTypeSchema.options.map((type) => (
        <Option
          key={type}
          type={type}
          title={format.pick(REPORT_NAMES[type])}
          checked={type === value}
          disabled={lineId !== null && !TYPES_BY_LINE.includes(type)}
          onChange={() => onChange(type)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: 116,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  checked: { borderColor: colors.navy, backgroundColor: colors.selected },
});
