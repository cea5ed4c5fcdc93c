import { LegendList } from '@legendapp/list/react-native';
import sortBy from 'lodash/sortBy';
import Columns3 from 'lucide-react-native/icons/columns-3';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TaskButton } from '@/components/status';
import {
  Card,
  ChipChoice,
  Column,
  EmptyState,
  ListCard,
  ListRow,
  Notice,
  Row,
  Text,
} from '@/components/ui';
import { useWrite } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { sizes, space } from '@/lib/theme';
import { FACT_NAMES } from '@domain/change-wording';
import type { NotesOutcome } from '@domain/notes';

import { saveImport } from '../api';
import { mappedNotes } from '../columns';
import type { Draft } from '../draft';
import { useStrings } from '../locales';
import { type BadRow, type KnownLine, planImport, type RowChange, toRequest } from '../plan';
import { FileRow } from './FileRow';
import { ImportPage } from './ImportPage';
import { ChangeRow, ErrorRow, TableHead } from './PreviewRows';

interface SourceProps {
  draft: Draft;
  onColumns: () => void;
  onDropFile: () => void;
}

interface PreviewStepProps extends SourceProps {
  lines: KnownLine[];
  /** The lines whose change put the last preview out of date. */
  editedIds: string[];
  onOutdated: (editedIds: string[]) => void;
  onSaved: (outcome: NotesOutcome, msisdns: string[]) => void;
}

function Source({ draft, onColumns, onDropFile }: SourceProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const file = <FileRow draft={draft} onDrop={onDropFile} />;
  const columns = (
    <ListRow
      icon={Columns3}
      title={t('columns.title')}
      subtitle={mappedNotes(draft.mapping)
        .map((field) => format.pick(FACT_NAMES[field]))
        .join(' · ')}
      onPress={onColumns}
    />
  );
  return useLayout().wide ? (
    <Row gap="lg">
      <ListCard grow>{file}</ListCard>
      <ListCard grow>{columns}</ListCard>
    </Row>
  ) : (
    <ListCard>
      {file}
      {columns}
    </ListCard>
  );
}

export function PreviewStep({
  lines,
  editedIds,
  onOutdated,
  onSaved,
  ...source
}: PreviewStepProps): ReactNode {
  const t = useStrings();
  const { wide, gutter } = useLayout();
  const { fileName, table, mapping } = source.draft;
  // Made once. If it followed the lines, it could change between being read and being confirmed.
  const [{ changes, badRows, unchanged }] = useState(() => planImport(table, mapping, lines));
  const [showErrors, setShowErrors] = useState(changes.length === 0 && badRows.length > 0);
  const edited = useMemo(() => new Set(editedIds), [editedIds]);
  const rows = useMemo(
    () => (showErrors ? badRows : sortBy(changes, ({ line }) => !edited.has(line.id))),
    [showErrors, badRows, changes, edited],
  );
  const save = useWrite(saveImport, (result) =>
    'editedIds' in result
      ? onOutdated(result.editedIds)
      : onSaved(
          result,
          changes.map(({ line }) => line.msisdn),
        ),
  );

  const header = (
    <Column gap="md">
      <Source {...source} />
      {edited.size > 0 && (
        <Notice tone="warning" title={t('preview.outdated')} text={t('preview.outdatedHint')} />
      )}
      <Row spread wrap style={styles.tabs}>
        <ChipChoice
          label={t('preview.title')}
          value={showErrors}
          onChange={setShowErrors}
          options={[
            { value: false, label: t('preview.changes', { total: changes.length }) },
            { value: true, label: t('preview.errors', { total: badRows.length }) },
          ].filter(({ value }) => !value || badRows.length > 0)}
        />
        {unchanged > 0 && (
          <Text variant="caption" color="muted">
            {t('preview.unchanged', { total: unchanged })}
          </Text>
        )}
      </Row>
    </Column>
  );

  const list = (
    <LegendList<RowChange | BadRow>
      tabIndex={0}
      data={rows}
      keyExtractor={({ row }) => String(row)}
      estimatedItemSize={wide ? 45 : 110}
      renderItem={({ item }) =>
        'causes' in item ? (
          <ErrorRow badRow={item} />
        ) : (
          <ChangeRow change={item} edited={edited.has(item.line.id)} />
        )
      }
      ListHeaderComponent={wide ? undefined : header}
      ListEmptyComponent={
        <EmptyState icon={ListChecks} title={t('preview.none')} hint={t('preview.noneHint')} />
      }
      style={[styles.list, !wide && { marginHorizontal: -gutter }]}
      contentContainerStyle={wide ? undefined : { paddingHorizontal: gutter, paddingTop: space.xs }}
    />
  );

  const action = changes.length > 0 && (
    <Column gap="sm" style={wide && styles.besideButton}>
      {badRows.length > 0 && (
        <Text variant="caption" color="danger" align="center">
          {t('preview.leftOut', { count: badRows.length })}
        </Text>
      )}
      <Column style={wide && styles.button}>
        <TaskButton
          task={save}
          label={t('preview.save', { count: changes.length })}
          onPress={() => save.run(toRequest(fileName, changes))}
        />
      </Column>
    </Column>
  );

  return (
    <ImportPage list action={action}>
      {wide ? (
        <>
          {header}
          <Card grow style={styles.table}>
            <TableHead ofErrors={showErrors} />
            {list}
          </Card>
        </>
      ) : (
        list
      )}
    </ImportPage>
  );
}

const styles = StyleSheet.create({
  tabs: { rowGap: 0 },
  list: { flex: 1 },
  table: { gap: 0, paddingVertical: space.xs, marginBottom: space.sm },
  besideButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xl,
  },
  button: { width: sizes.sidePanel },
});
