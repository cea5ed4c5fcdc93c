import type { ReactNode } from 'react';

import { Notice, Section, Text } from '@/components/ui';
import { useEsimEntry } from '@/features/esim';
import { useGoldenEntry } from '@/features/golden';
import { EDITOR_ICONS, type EditorKind, useEditorName } from '@/features/line-editors';
import { serverNow } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { monthlyFeeOf } from '@domain/line-fees';

import { useStrings } from '../locales';
import type { OpenLine } from '../store';
import { useSettings } from '../use-settings';
import { useWhyLocked } from '../use-why-locked';
import { ActionRow } from './ActionRow';
import { RowGroup } from './Surfaces';

interface ManageSectionProps extends OpenLine {
  onEdit: (kind: EditorKind) => void;
}

/** Everything that the operator can be asked to change on an active line. */
export function ManageSection({ line, catalogue, onEdit }: ManageSectionProps): ReactNode {
  const t = useStrings();
  const editorName = useEditorName();
  const whyLocked = useWhyLocked(line);
  const settings = useSettings(line, catalogue);
  const fee = useFormat().money(monthlyFeeOf(line, catalogue, serverNow()));
  // The contract, not the catalogue, sets what a line pays while it is out of service.
  const fees = line.status === 'active' && (
    <Text variant="caption" color="muted" align="right">
      {t('fees', { fee })}
    </Text>
  );
  return (
    <Section title={t('manage')} action={fees}>
      {whyLocked && <Notice text={whyLocked} />}
      <RowGroup>
        {settings.map(({ type, current }) => (
          <ActionRow
            key={type}
            line={line}
            type={type}
            icon={EDITOR_ICONS[type]}
            title={editorName(type)}
            current={current}
            onPress={() => onEdit(type)}
          />
        ))}
        <ActionRow line={line} type="esim" {...useEsimEntry(line)} />
        <ActionRow line={line} type="golden" {...useGoldenEntry(line)} />
      </RowGroup>
    </Section>
  );
}
