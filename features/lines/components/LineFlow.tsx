import Ban from 'lucide-react-native/icons/ban';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/shell';
import { Loaded } from '@/components/status';
import { Button, Column, EmptyState, Row, Text } from '@/components/ui';
import { type Loadable, together, useQuickPulse } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { type Line, STATUS_NAMES } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { useStrings } from '../locales';
import { lineFullName } from '../naming';
import { useLines } from '../store';

/** A long label gives way, so that the number is always whole. */
function LineCaption({ line }: { line: Line }): ReactNode {
  return (
    <Row style={styles.caption}>
      {line.label && (
        <Text variant="caption" color="onNavyMuted" numberOfLines={1}>
          {line.label}
        </Text>
      )}
      <Text variant="caption" color="onNavy" style={styles.number}>
        {formatPhone(line.msisdn)}
      </Text>
    </Row>
  );
}

/** One step of a LineFlow, under the name of its line. */
export function LineStep({
  line,
  width = 'form',
  footer,
  children,
  ...screen
}: ComponentProps<typeof Screen> & { line: Line }): ReactNode {
  // A step is short, so on a wide screen its buttons would be pinned far below it.
  const inline = useLayout().wide && width === 'form';
  return (
    <Screen
      width={width}
      back={`/numbers/${line.id}`}
      subtitle={lineFullName(line)}
      hero={<LineCaption line={line} />}
      footer={!inline && footer}
      {...screen}
    >
      {children}
      {inline && <Column gap="sm">{footer}</Column>}
    </Screen>
  );
}

export function BackToLine({ line }: { line: Line }): ReactNode {
  return <Button label={useStrings()('backToLine')} href={`/numbers/${line.id}`} dismissTo />;
}

interface LineFlowProps<State> {
  title: string;
  lineId: string;
  /** Where the flow stands. The server keeps it, so that it survives a restart. */
  from: Loadable<State>;
  children: (line: Line, state: State) => ReactNode;
}

/** A change to one line that takes screens of its own. Only an active line gets in. */
export function LineFlow<State>({
  title,
  lineId,
  from,
  children,
}: LineFlowProps<State>): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const loadable = together({ book: useLines(), state: from });
  const line = loadable.data?.book.byId.get(lineId);
  useQuickPulse(Boolean(line?.pending.length));

  if (loadable.data && line?.status === 'active') {
    return <Fragment key={lineId}>{children(line, loadable.data.state)}</Fragment>;
  }
  if (line) {
    return (
      <LineStep title={title} line={line}>
        <EmptyState
          icon={Ban}
          title={format.pick(STATUS_NAMES[line.status])}
          hint={format.error(`line_${line.status}`)}
        />
      </LineStep>
    );
  }
  return (
    <Screen title={title} width="form" back="/numbers">
      {loadable.error?.code === 'not_found' ? (
        <EmptyState icon={SearchX} title={format.error('not_found')} hint={t('notFoundHint')} />
      ) : (
        <Loaded from={{ ...loadable, data: undefined }}>{() => null}</Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { justifyContent: 'center' },
  number: { flexShrink: 0 },
});
