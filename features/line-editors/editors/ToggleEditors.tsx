import { type ReactNode, useState } from 'react';

import { Divided, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { BLOCK_IDS, type Service } from '@domain/catalogue';

import { EditorSheet, useEditor } from '../components/EditorSheet';
import { SettingRow } from '../components/SettingRow';
import { Terms } from '../components/Terms';
import { useStrings } from '../locales';
import type { EditorProps } from '../scope';
import { type Setting, settingOf } from '../setting';

interface ToggleEditorProps extends EditorProps {
  type: 'service' | 'block';
  toggles: { service: Service; subtitle: ReactNode }[];
}

function ToggleEditor({ type, toggles, ...props }: ToggleEditorProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const editor = useEditor(type, props);
  // Only what was touched, so that a colleague's change to another toggle is not undone.
  const [changed, setChanged] = useState<ReadonlyMap<string, boolean>>(new Map());
  const held = (id: string): boolean | undefined => props.line?.serviceIds.includes(id);

  function choose(id: string, setting: Setting): void {
    const next = new Map(changed);
    if (setting === settingOf(held(id))) next.delete(id);
    else next.set(id, setting === 'on');
    setChanged(next);
  }

  return (
    <EditorSheet
      editor={editor}
      onSubmit={
        changed.size > 0
          ? () => editor.submit({ type, services: Object.fromEntries(changed) })
          : undefined
      }
    >
      {toggles.length === 0 && <Text color="muted">{t('service.none')}</Text>}
      {type === 'block' && props.line && <Text color="muted">{t('block.lead')}</Text>}
      <Divided>
        {toggles.map(({ service: { id, name, available }, subtitle }) => (
          <SettingRow
            key={id}
            type={type}
            bulk={!props.line}
            offOnly={!available}
            title={format.pick(name)}
            subtitle={subtitle}
            value={settingOf(changed.get(id) ?? held(id))}
            onChange={(setting) => choose(id, setting)}
          />
        ))}
      </Divided>
    </EditorSheet>
  );
}

/** A withdrawn service is listed only where there is a line to turn it off on. */
export function ServicesEditor(props: EditorProps): ReactNode {
  const t = useStrings();
  const { book, lineIds, catalogue } = props;
  const isHeld = ({ id }: Service): boolean =>
    lineIds.some((lineId) => book.byId.get(lineId)?.serviceIds.includes(id));
  const toggles = catalogue.services
    .filter((service) => service.kind === 'addon' && (service.available || isHeld(service)))
    .map((service) => ({
      service,
      subtitle: (
        <Terms
          entry={service}
          line={props.line}
          note={service.available ? undefined : t('service.withdrawn')}
        />
      ),
    }));
  return <ToggleEditor {...props} type="service" toggles={toggles} />;
}

export function BlockingEditor(props: EditorProps): ReactNode {
  const t = useStrings();
  const toggles = BLOCK_IDS.flatMap((id) => {
    const service = props.catalogue.services.find((it) => it.id === id);
    return service ? { service, subtitle: t(`block.effects.${id}`) } : [];
  });
  return <ToggleEditor {...props} type="block" toggles={toggles} />;
}
