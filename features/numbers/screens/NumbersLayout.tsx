import { router, useIsFocused } from 'expo-router';
import pickBy from 'lodash/pickBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionStack, type StackLayoutProps } from '@/components/shell';
import { LineDetailPanel } from '@/features/line-detail';
import { useLayout } from '@/lib/layout';
import type { Line } from '@domain/line';

import { useOptimisticAddress } from '../use-optimistic-address';
import type { Address } from '../use-view';
import { NumbersScreen } from './NumbersScreen';

const LINE_ROUTE = '[id]/index';
const TABLE_ROUTES = ['index', LINE_ROUTE];

interface DeskProps {
  routeAddress: Address;
  openId: string | undefined;
  inFront: boolean;
}

function TableAndDetail({ routeAddress, openId, inFront }: DeskProps): ReactNode {
  const address = useOptimisticAddress(routeAddress);
  const { params } = address;
  const active = useIsFocused() && inFront;
  function onOpen({ id }: Line): void {
    if (id !== openId)
      router.push({ pathname: '/numbers/[id]', params: { ...pickBy(params), id } });
  }
  const onClose = (): void =>
    router.dismissTo({ pathname: '/numbers', params: pickBy({ ...params, id: undefined }) });

  return (
    <View style={[styles.sideBySide, !inFront && styles.hidden]}>
      <NumbersScreen address={address} table={{ active, openId, onOpen, onClose }} />
      {openId !== undefined && <LineDetailPanel lineId={openId} onClose={onClose} />}
    </View>
  );
}

// The table stands outside the stack, or opening a line would mount a new one and lose the scroll
// and the focus.
function BesideStack({ state, descriptors, children }: StackLayoutProps): ReactNode {
  const { wide } = useLayout();
  const route = wide ? state.routes.findLast(({ name }) => TABLE_ROUTES.includes(name)) : undefined;
  const navigation = route && descriptors[route.key]?.navigation;
  const inFront = route === state.routes[state.index];
  const params: Address['params'] = { ...route?.params };
  return (
    <>
      {navigation && (
        <TableAndDetail
          routeAddress={{ params, setParams: navigation.setParams }}
          openId={route.name === LINE_ROUTE ? params.id : undefined}
          inFront={inFront}
        />
      )}
      <View style={[styles.stack, inFront && styles.hidden]}>{children}</View>
    </>
  );
}

export function NumbersLayout(): ReactNode {
  return <SectionStack layout={(props) => <BesideStack {...props} />} />;
}

const styles = StyleSheet.create({
  sideBySide: { flex: 1, flexDirection: 'row' },
  stack: { flex: 1 },
  hidden: { display: 'none' },
});
