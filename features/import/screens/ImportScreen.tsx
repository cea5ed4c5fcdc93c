import { type ReactNode, useState } from 'react';

import { Loaded } from '@/components/status';
import { useLines } from '@/features/lines';
import type { NotesOutcome } from '@domain/notes';

import { ColumnsStep } from '../components/ColumnsStep';
import { FileStep } from '../components/FileStep';
import { ImportPage } from '../components/ImportPage';
import { PreviewStep } from '../components/PreviewStep';
import { SavedStep } from '../components/SavedStep';
import { type Draft, needsChoice } from '../draft';

type Stage =
  | { step: 'file' }
  | { step: 'columns'; draft: Draft }
  /** A colleague's edits start another round, with a preview made afresh. */
  | { step: 'preview'; draft: Draft; round: number; editedIds: string[] }
  | { step: 'saved'; outcome: NotesOutcome; msisdns: string[] };

export function ImportScreen(): ReactNode {
  const lines = useLines();
  const [stage, setStage] = useState<Stage>({ step: 'file' });
  const toFile = (): void => setStage({ step: 'file' });
  const toColumns = (draft: Draft): void => setStage({ step: 'columns', draft });
  const toPreview = (draft: Draft): void =>
    setStage({ step: 'preview', draft, round: 0, editedIds: [] });

  switch (stage.step) {
    case 'file':
      return <FileStep onRead={(draft) => (needsChoice(draft) ? toColumns : toPreview)(draft)} />;
    case 'columns':
      return (
        <ColumnsStep
          draft={stage.draft}
          onChange={toColumns}
          onContinue={() => toPreview(stage.draft)}
          onDropFile={toFile}
        />
      );
    case 'preview':
      // Against part of the lines, the rest of the file would read as unknown numbers.
      return lines.data?.complete ? (
        <PreviewStep
          key={stage.round}
          draft={stage.draft}
          lines={lines.data.all}
          editedIds={stage.editedIds}
          onColumns={() => toColumns(stage.draft)}
          onDropFile={toFile}
          onOutdated={(editedIds) => setStage({ ...stage, round: stage.round + 1, editedIds })}
          onSaved={(outcome, msisdns) => setStage({ step: 'saved', outcome, msisdns })}
        />
      ) : (
        <ImportPage list>
          <Loaded from={{ ...lines, data: undefined }}>{() => null}</Loaded>
        </ImportPage>
      );
    case 'saved':
      return <SavedStep outcome={stage.outcome} msisdns={stage.msisdns} onAnother={toFile} />;
  }
}
