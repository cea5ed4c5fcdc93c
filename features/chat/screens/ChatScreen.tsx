import { useIsFocused } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useEffect } from 'react';

import { Screen } from '@/components/shell';
import { Notice } from '@/components/ui';
import { useCoordinator } from '@/context/session';
import { Bell } from '@/features/notifications';
import { refresh, useOnline } from '@/lib/data';
import { useLanguage } from '@/lib/i18n';
import { settings } from '@/lib/settings';
import type { Thread } from '@domain/message';

import { markChatRead } from '../api';
import { Conversation } from '../components/Conversation';
import { Pane } from '../components/Pane';
import { useStrings } from '../locales';
import { useThread } from '../store';

function useMarkRead(thread: Thread | undefined): void {
  const focused = useIsFocused();
  const online = useOnline();
  const position = thread?.unread ? thread.rows.at(-1)?.position : undefined;
  useEffect(() => {
    // After a failure the badge stays until the next visit or reconnect.
    if (focused && online && position) markChatRead(position).then(refresh, () => undefined);
  }, [focused, online, position]);
}

export function ChatScreen(): ReactNode {
  const t = useStrings();
  const hours = settings.supportHours[useLanguage()];
  const { company } = useCoordinator();
  const thread = useThread(company.id);
  useMarkRead(thread.data);

  return (
    <Screen title={t('support')} actions={<Bell />} scroll={false}>
      <Pane>
        {hours && <Notice icon={Clock} text={t('hours', { hours })} />}
        <Conversation companyId={company.id} thread={thread} emptyHint={t('emptyHint')} />
      </Pane>
    </Screen>
  );
}
