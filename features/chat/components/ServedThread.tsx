import type { ReactNode } from 'react';

import { Screen } from '@/components/shell';
import { Loaded, TaskStatus } from '@/components/status';
import { Button, Column, Divider, Row, Text } from '@/components/ui';
import { useOnline, useWrite } from '@/lib/data';
import { useLayout } from '@/lib/layout';

import { markAnswered } from '../api';
import { useStrings } from '../locales';
import { useThread } from '../store';
import { Conversation } from './Conversation';
import { Pane } from './Pane';

/** A company's thread as staff see it: beside the list when wide, and a screen of its own if not. */
export function ServedThread({ companyId }: { companyId: string }): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const online = useOnline();
  const thread = useThread(companyId);
  const closing = useWrite((position: number) => markAnswered(companyId, position));
  const { data, error } = thread;
  const last = data?.rows.at(-1);

  const heading = data && (
    <>
      <Row>
        <Column grow>
          {wide && (
            <Text variant="bar" color="navy" level={2} numberOfLines={2}>
              {data.companyName}
            </Text>
          )}
          <Text variant="caption" color="muted" selectable>
            {t('inbox.taxCode', { code: data.taxCode })}
          </Text>
        </Column>
        {data.waitingSince && last && (
          <Button
            small
            variant="outline"
            label={t('inbox.needsNoReply')}
            busy={closing.busy}
            disabled={!online}
            onPress={() => closing.run(last.position)}
          />
        )}
      </Row>
      <TaskStatus task={closing} />
      <Divider />
    </>
  );

  const pane = (
    <Pane>
      {error?.code === 'not_found' ? (
        // Also for a company that was given to another manager while its thread was open.
        <Loaded from={thread}>{() => null}</Loaded>
      ) : (
        <>
          {heading}
          <Conversation companyId={companyId} thread={thread} emptyHint={t('inbox.startHint')} />
        </>
      )}
    </Pane>
  );

  if (wide) return pane;
  return (
    <Screen title={data?.companyName ?? t('inbox.title')} back="/staff/inbox" scroll={false}>
      {pane}
    </Screen>
  );
}
