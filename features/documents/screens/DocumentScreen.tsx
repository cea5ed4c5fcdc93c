import { useLocalSearchParams } from 'expo-router';
import FileMinus from 'lucide-react-native/icons/file-minus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '@/components/shell';
import { Loaded } from '@/components/status';
import { Card, Column, EmptyState, Notice, Text } from '@/components/ui';
import { useLayout } from '@/lib/layout';
import { sizes, space } from '@/lib/theme';
import type { DocumentDetail } from '@domain/document';

import { fileOf } from '../api';
import { DocumentFacts } from '../components/DocumentFacts';
import { SignAction } from '../components/SignAction';
import { Viewer } from '../components/Viewer';
import { useStrings } from '../locales';
import { useDocument } from '../store';

function About({ document }: { document: DocumentDetail }): ReactNode {
  const t = useStrings();
  return (
    <Column gap="md">
      <Text variant="bar" color="navy" level={2}>
        {document.title}
      </Text>
      {document.state === 'expired' && (
        <Notice tone="warning" text={t('errors.document_expired')} />
      )}
      <DocumentFacts document={document} />
    </Column>
  );
}

export function DocumentScreen(): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const { id } = useLocalSearchParams<{ id: string }>();
  const loading = useDocument(id);
  const sign = loading.data?.state === 'pending' && <SignAction key={id} document={loading.data} />;

  if (loading.error?.code === 'document_withdrawn') {
    return (
      <Screen title={t('document')} back="/documents">
        <EmptyState
          icon={FileMinus}
          title={t('withdraw.done')}
          hint={t('errors.document_withdrawn')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('document')}
      back="/documents"
      width={wide ? 'full' : 'form'}
      scroll={!wide}
      footer={!wide && sign}
    >
      <Loaded from={loading}>
        {(document) =>
          wide ? (
            <View style={styles.page}>
              <Column grow>
                <Viewer file={fileOf(document)} />
              </Column>
              <Card style={styles.side}>
                <ScrollView>
                  <About document={document} />
                </ScrollView>
                {sign}
              </Card>
            </View>
          ) : (
            <Card>
              <About document={document} />
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', gap: space.xl, paddingBottom: space.xl },
  side: { width: '42%', maxWidth: sizes.sidePanel },
});
