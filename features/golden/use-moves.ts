import { useState } from 'react';

import { type Task, useWrite } from '@/lib/data';
import type { Price } from '@domain/change';

import { confirmGolden, releaseGolden, reserveGolden } from './api';

type Move =
  | { to: 'reserve' | 'release'; msisdn: string }
  | { to: 'confirm'; msisdn: string; shownPrice: Price };

export interface Moves extends Task<Move> {
  underWay: Move | null;
}

/** One task for every step, so that a refusal is still told when it ends the step it came from. */
export function useMoves(lineId: string): Moves {
  const [latest, setLatest] = useState<Move | null>(null);
  const task = useWrite((move: Move, key) => {
    setLatest(move);
    const request = { lineId, msisdn: move.msisdn };
    switch (move.to) {
      case 'reserve':
        return reserveGolden(request, key);
      case 'release':
        return releaseGolden(request, key);
      case 'confirm':
        return confirmGolden({ ...request, shownPrice: move.shownPrice }, key);
    }
  });
  return { ...task, underWay: task.busy ? latest : null };
}
