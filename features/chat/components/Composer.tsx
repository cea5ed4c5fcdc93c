import ImagePlus from 'lucide-react-native/icons/image-plus';
import Send from 'lucide-react-native/icons/send';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/form';
import { Column, IconButton, Notice, Row } from '@/components/ui';
import { useProfile } from '@/context/session';
import { type Choice, ChosenFileTile, FileChooser } from '@/features/attachments';
import { toRefusal } from '@/lib/backend/errors';
import { useFormat } from '@/lib/i18n';
import { colors, sizes, space } from '@/lib/theme';
import { IMAGE_KINDS } from '@domain/attachment';
import { messageTextSchema } from '@domain/message';
import type { Refusal } from '@domain/refusal';

import { useStrings } from '../locales';
import { isSendKey } from '../send-key';
import { queueMessage } from '../unsent/queue';
import { NO_DRAFT, useDraft } from '../use-draft';

interface ComposerProps {
  companyId: string;
  onQueued: () => void;
}

export function Composer({ companyId, onQueued }: ComposerProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const authorId = useProfile().id;
  const [draft, changeDraft] = useDraft(companyId);
  const [refusal, setRefusal] = useState<Refusal>();

  const { image } = draft;
  const { data: text, error } = messageTextSchema.safeParse(draft.text);
  const ready = text !== undefined && (text !== '' || image !== null);
  const problem = error?.issues[0]?.message ?? refusal;

  function send(): void {
    if (!ready) return;
    changeDraft(NO_DRAFT);
    setRefusal(undefined);
    queueMessage({ authorId, companyId, text, image }).then(onQueued, (thrown: unknown) => {
      changeDraft({ text });
      setRefusal(toRefusal(thrown));
    });
  }

  function attach({ files: [file], refused }: Choice): void {
    if (file) changeDraft({ image: file });
    setRefusal(refused[0]);
  }

  return (
    <Column gap="sm" style={styles.composer}>
      {problem && <Notice tone="danger" text={format.error(problem)} />}
      {image && <ChosenFileTile file={image} onRemove={() => changeDraft({ image: null })} />}
      <Row style={styles.controls}>
        <FileChooser kinds={IMAGE_KINDS} maxCount={1} onChosen={attach}>
          {(open) => (
            <IconButton icon={ImagePlus} label={t('attach')} onPress={open} style={styles.attach} />
          )}
        </FileChooser>
        <TextField
          round
          multiline
          hideLabel
          label={t('message')}
          placeholder={t('message')}
          value={draft.text}
          onChangeText={(typed) => changeDraft({ text: typed })}
          onKeyPress={(event) => {
            if (!isSendKey(event)) return;
            event.preventDefault();
            send();
          }}
          style={styles.field}
        />
        <IconButton
          icon={Send}
          size={20}
          color="onNavy"
          feedback="fade"
          label={t('send')}
          disabled={!ready}
          onPress={send}
          style={styles.send}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingTop: space.xs, paddingBottom: space.md },
  controls: { alignItems: 'flex-end' },
  attach: { height: sizes.control, marginLeft: -space.md, marginRight: -space.xs },
  field: { flex: 1 },
  send: { width: sizes.control, height: sizes.control, backgroundColor: colors.navy },
});
