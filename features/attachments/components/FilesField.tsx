import Paperclip from 'lucide-react-native/icons/paperclip';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Notice, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { colors, radius, space } from '@/lib/theme';
import { type FileKind, MAX_FILE_MB } from '@domain/attachment';
import type { Refusal } from '@domain/refusal';

import type { ChosenFile } from '../choose';
import { useStrings } from '../locales';
import { FileChooser } from './FileChooser';
import { ChosenFileTile } from './FileTile';

interface FilesFieldProps {
  kinds: readonly FileKind[];
  max: number;
  value: ChosenFile[];
  onChange: (files: ChosenFile[]) => void;
  error?: string;
  disabled?: boolean;
}

/** A form's attachments: those chosen so far, the way to add more, and why any was left out. */
export function FilesField({
  kinds,
  max,
  value,
  onChange,
  error,
  disabled,
}: FilesFieldProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [refused, setRefused] = useState<Refusal[]>([]);
  const wording = max === 1 ? 'single' : 'several';
  const limits = { kinds: kinds.join(', ').toUpperCase(), max, size: MAX_FILE_MB };

  function change(files: ChosenFile[], leftOut: Refusal[] = []): void {
    setRefused(leftOut);
    onChange(files);
  }

  return (
    <Column gap="sm">
      {value.map((file) => (
        <ChosenFileTile
          key={file.id}
          file={file}
          disabled={disabled}
          onRemove={() => change(value.filter(({ id }) => id !== file.id))}
        />
      ))}
      {value.length < max && (
        <FileChooser
          kinds={kinds}
          maxCount={max - value.length}
          onChosen={(choice) => change([...value, ...choice.files], choice.refused)}
        >
          {(open) => (
            <Touchable feedback="tint" disabled={disabled} onPress={open} style={styles.add}>
              <Icon glyph={Paperclip} />
              <Column grow>
                <Text variant="strong" color="navy">
                  {t(`${wording}.add`)}
                </Text>
                <Text variant="caption" color="muted">
                  {t(`${wording}.limits`, limits)}
                </Text>
              </Column>
            </Touchable>
          )}
        </FileChooser>
      )}
      {refused.length > 0 ? (
        <Notice tone="danger" text={refused.map(format.error).join('\n')} />
      ) : (
        error && (
          <Text variant="caption" color="danger" role="alert">
            {error}
          </Text>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  add: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.navy,
    borderRadius: radius.panel,
  },
});
