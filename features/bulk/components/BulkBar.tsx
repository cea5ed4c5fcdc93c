import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useCatalogue } from '@/features/catalogue';
import { EDITOR_ICONS, type EditorKind, LineEditor, useEditorName } from '@/features/line-editors';
import { useLines } from '@/features/lines';
import { together, useOnline } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { colors, radius, shadows, sizes, space } from '@/lib/theme';

import { useStrings } from '../locales';
import { Reach } from './Reach';

/** A phone shows four actions without scrolling, and Suspend is one of the four most wanted. */
function offeredActions(wide: boolean, anySuspended: boolean): EditorKind[] {
  const status: EditorKind[] = anySuspended ? ['suspend', 'resume'] : ['suspend'];
  const rarer: EditorKind[] = ['forwarding', 'monthlyLimit', 'costCentre'];
  return ['tariff', 'service', 'block', ...(wide ? [...rarer, ...status] : [...status, ...rarer])];
}

interface BulkBarProps {
  lineIds: string[];
  onClear: () => void;
  /** Takes a phone's form, where a wide screen leaves it little room. */
  compact?: boolean;
}

/** What can be done to the ticked lines. Sending a change leads to its progress. */
export function BulkBar({ lineIds, onClear, compact }: BulkBarProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const editorName = useEditorName();
  const online = useOnline();
  const wide = useLayout().wide && !compact;
  const stored = together({ book: useLines(), catalogue: useCatalogue() }).data;
  const [editing, setEditing] = useState<EditorKind | null>(null);

  function showBatch(batchId: string | null): void {
    setEditing(null);
    onClear();
    router.push(`/activity/${batchId}`);
  }

  const anySuspended = lineIds.some((id) => stored?.book.byId.get(id)?.status === 'suspended');
  const actions = offeredActions(wide, anySuspended).map((kind) => (
    <Touchable
      key={kind}
      feedback="glow"
      disabled={!online || !stored || lineIds.length === 0}
      onPress={() => setEditing(kind)}
      style={[styles.action, !wide && styles.tile]}
    >
      {!wide && <Icon glyph={EDITOR_ICONS[kind]} color="onNavy" />}
      <Text variant={wide ? 'body' : 'caption'} weight="medium" color="onNavy">
        {editorName(kind)}
      </Text>
    </Touchable>
  ));

  return (
    <Column role="toolbar" aria-label={t('bar')} style={styles.bar}>
      <Row spread wrap style={styles.head}>
        <Text variant="strong" color="onNavy" aria-live="polite" style={styles.count}>
          {t('selected', { count: lineIds.length })}
        </Text>
        {wide && (
          <Row wrap style={styles.wrapped}>
            {actions}
          </Row>
        )}
        <IconButton
          icon={X}
          size={20}
          color="onNavy"
          label={t('clear')}
          onPress={onClear}
          style={styles.clear}
        />
      </Row>
      {!wide && (
        <ScrollView
          horizontal
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {actions}
        </ScrollView>
      )}
      {!online && (
        <Text variant="caption" color="onNavyMuted" style={styles.reason}>
          {common('offline.noChanges')}
        </Text>
      )}
      {editing && stored && (
        <LineEditor
          {...stored}
          kind={editing}
          lineIds={lineIds}
          renderReach={(proposal) => <Reach proposal={proposal} />}
          onSent={showBatch}
          onClose={() => setEditing(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: space.xs,
    borderRadius: radius.card + space.xs,
    backgroundColor: colors.navy,
    boxShadow: shadows.raised,
  },
  head: { rowGap: 0, paddingLeft: space.md, paddingRight: sizes.touch + space.xs },
  clear: { position: 'absolute', top: 0, right: space.xs },
  count: { paddingHorizontal: space.sm, paddingVertical: space.md },
  wrapped: { maxWidth: '100%', gap: 0 },
  strip: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.sm },
  action: {
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.panel,
  },
  tile: { minWidth: 68, gap: space.xs, paddingVertical: space.sm, backgroundColor: colors.glow },
  reason: { paddingHorizontal: space.lg + space.xs, paddingBottom: space.sm },
});
