import { type ReactNode, useState } from 'react';

import { RadioCard } from '@/components/form';
import { Column } from '@/components/ui';
import { useFormat } from '@/lib/i18n';

import { EditorSheet, useEditor } from '../components/EditorSheet';
import { Terms } from '../components/Terms';
import { useStrings } from '../locales';
import type { EditorProps } from '../scope';

export function TariffEditor(props: EditorProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const editor = useEditor('tariff', props);
  const [chosenId, setChosenId] = useState<string>();
  const currentId = props.line?.tariffId;
  const tariffs = props.catalogue.tariffs.filter(
    (tariff) => tariff.allowedForCorporate || tariff.id === currentId,
  );

  return (
    <EditorSheet
      editor={editor}
      onSubmit={
        chosenId && chosenId !== currentId
          ? () => editor.submit({ type: 'tariff', tariffId: chosenId })
          : undefined
      }
    >
      <Column gap="sm" role="radiogroup" aria-label={t('names.tariff')}>
        {tariffs.map((tariff) => {
          const held = t(tariff.allowedForCorporate ? 'tariff.current' : 'tariff.withdrawn');
          return (
            <RadioCard
              key={tariff.id}
              title={format.pick(tariff.name)}
              subtitle={
                <Terms
                  entry={tariff}
                  line={props.line}
                  note={tariff.id === currentId ? held : undefined}
                />
              }
              checked={tariff.id === (chosenId ?? currentId)}
              onChange={() => setChosenId(tariff.id)}
            />
          );
        })}
      </Column>
    </EditorSheet>
  );
}
