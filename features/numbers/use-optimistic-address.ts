import { startTransition, useOptimistic } from 'react';

import type { Address } from './use-view';
import type { AddressParams } from './view';

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Shows new params a frame before the router has them, since the router renders every navigator. */
export function useOptimisticAddress(address: Address): Address {
  const [params, showParams] = useOptimistic(address.params, (current, change: AddressParams) => ({
    ...current,
    ...change,
  }));

  function setParams(change: AddressParams): void {
    startTransition(async () => {
      showParams(change);
      await waitForPaint();
      address.setParams(change);
    });
  }

  return { params, setParams };
}
