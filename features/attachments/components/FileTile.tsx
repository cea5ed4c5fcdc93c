import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import { Column, Icon, IconButton, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { colors, radius, space } from '@/lib/theme';
import type { Attachment } from '@domain/attachment';

import type { ChosenFile } from '../choose';
import { useStrings } from '../locales';
import { useOpenFile } from '../use-open-file';

interface SummaryProps {
  file: Pick<Attachment, 'name' | 'size'>;
  picture: ReactNode;
}

function Summary({ file, picture }: SummaryProps): ReactNode {
  const format = useFormat();
  return (
    <>
      <View style={styles.picture}>{picture}</View>
      <Column grow>
        <Text weight="medium" color="navy" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color="muted">
          {format.bytes(file.size)}
        </Text>
      </Column>
    </>
  );
}

interface ChosenFileTileProps {
  file: ChosenFile;
  disabled?: boolean;
  onRemove: () => void;
}

/** A file that is about to be sent. */
export function ChosenFileTile({ file, disabled, onRemove }: ChosenFileTileProps): ReactNode {
  const t = useStrings();
  const picture =
    file.kind === 'pdf' ? (
      <Icon glyph={FileText} />
    ) : (
      <Image aria-hidden source={{ uri: file.uri }} resizeMethod="resize" style={styles.picture} />
    );
  return (
    <View style={styles.tile}>
      <Summary file={file} picture={picture} />
      <IconButton
        icon={X}
        size={18}
        label={t('remove', { name: file.name })}
        disabled={disabled}
        onPress={onRemove}
      />
    </View>
  );
}

/** A stored file, which opens in the viewer. */
export function AttachmentTile({ bucket, file }: { bucket: string; file: Attachment }): ReactNode {
  const t = useStrings();
  const open = useOpenFile({ bucket, ...file });
  const picture = open.busy ? (
    <ActivityIndicator aria-hidden color={colors.navy} />
  ) : (
    <Icon glyph={file.mimeType.startsWith('image/') ? FileImage : FileText} />
  );
  return (
    <Touchable
      feedback="tint"
      aria-label={t('open', { name: file.name })}
      onPress={() => open.run()}
      style={styles.tile}
    >
      <Summary file={file} picture={picture} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
  },
  picture: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.bar,
    backgroundColor: colors.tint,
  },
});
