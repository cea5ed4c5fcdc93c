import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Loaded } from '@/components/status';
import { Column, Notice, Row, Section, Text } from '@/components/ui';
import { refresh, useOnline } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { CLOSED_STATUSES, REQUEST_TYPE_NAMES, type ServiceRequest } from '@domain/request';

import { markRead } from '../api';
import { useStrings } from '../locales';
import { useRequestTitle } from '../naming';
import { useIsManager, useRequest } from '../store';
import { EntryForm } from './EntryForm';
import { RequestFacts } from './RequestFacts';
import { StatusBadge } from './StatusBadge';
import { Thread } from './Thread';

function useMarkRead({ id, unread, entries }: ServiceRequest): void {
  const focused = useIsFocused();
  const online = useOnline();
  const lastEntryId = entries.at(-1)?.id;
  useEffect(() => {
    // If this fails the request stays unread, which is the safe side.
    if (unread && focused && online && lastEntryId)
      markRead(id, lastEntryId).then(refresh, () => undefined);
  }, [id, unread, focused, online, lastEntryId]);
}

function LoadedRequest({ request }: { request: ServiceRequest }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const title = useRequestTitle(request);
  const isManager = useIsManager();
  useMarkRead(request);

  const typeName = format.pick(REQUEST_TYPE_NAMES[request.type]);
  const caption = [
    t('number', { number: request.number }),
    typeName !== title && typeName,
    isManager && request.company.name,
  ];

  return (
    <Column gap="lg">
      <Row top spread wrap>
        <Column gap="xs" style={styles.titles}>
          <Text variant="title" color="navy" level={2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {caption.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <StatusBadge status={request.status} />
      </Row>
      {!isManager && request.status === 'needsInfo' && (
        <Notice tone="warning" text={t('answerNeeded')} />
      )}
      <RequestFacts request={request} />
      <Section title={t('history')}>
        <Thread entries={request.entries} />
      </Section>
      {!isManager && CLOSED_STATUSES.includes(request.status) ? (
        <Notice text={t('errors.request_closed')} />
      ) : (
        <EntryForm request={request} />
      )}
    </Column>
  );
}

export function RequestDetail({ id }: { id: string }): ReactNode {
  return (
    <Loaded from={useRequest(id)}>
      {(request) => <LoadedRequest key={id} request={request} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1 },
});
