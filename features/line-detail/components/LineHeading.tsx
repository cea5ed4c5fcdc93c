import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { labelDrafts, LabelEditor } from '@/features/line-editors';
import { lineName, StatusBadge } from '@/features/lines';
import { useOnline } from '@/lib/data';
import { formatPhone } from '@domain/phone';

import { useStrings } from '../locales';
import type { OpenLine } from '../store';

const LONG_NAME = 24;

interface LineHeadingProps extends Pick<OpenLine, 'line' | 'book'> {
  /** In a phone's top bar, where the name is the screen's heading. */
  onNavy?: boolean;
  /** Buttons at the end of the name's row. */
  actions?: ReactNode;
}

export function LineHeading({ line, book, onNavy = false, actions }: LineHeadingProps): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const [editing, setEditing] = useState(() => labelDrafts.has(line.id));
  const pencil = useRef<View>(null);
  const wasEditing = useRef(false);
  useEffect(() => {
    // The field held the keyboard's focus, which would otherwise fall back to the top of the page.
    if (wasEditing.current && !editing) pencil.current?.focus();
    wasEditing.current = editing;
  }, [editing]);

  const [ink, faint] = onNavy ? (['onNavy', 'onNavyMuted'] as const) : (['text', 'muted'] as const);

  return (
    <Column gap={editing ? 'md' : undefined}>
      {editing ? (
        <LabelEditor line={line} book={book} onNavy={onNavy} onClose={() => setEditing(false)} />
      ) : (
        <Row top gap="xs">
          <Row grow gap="xs">
            <Text
              variant={lineName(line).length > LONG_NAME ? 'heading' : 'title'}
              color={ink}
              level={onNavy ? 1 : 2}
            >
              {lineName(line)}
            </Text>
            <IconButton
              ref={pencil}
              icon={Pencil}
              size={18}
              color={onNavy ? 'onNavyMuted' : 'navy'}
              label={t('editLabel')}
              disabled={!online}
              onPress={() => setEditing(true)}
            />
          </Row>
          {actions}
        </Row>
      )}
      <Row spread wrap>
        {line.label !== null || editing ? (
          <Text variant="large" color={ink} selectable>
            {formatPhone(line.msisdn)}
          </Text>
        ) : (
          <Text color={faint}>{t('noLabel')}</Text>
        )}
        <StatusBadge status={line.status} />
      </Row>
    </Column>
  );
}
