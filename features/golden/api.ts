import { z } from 'zod';

import { invoke, rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import { changeOutcomeSchema } from '@domain/change';
import {
  type GoldenCategory,
  type GoldenNumber,
  goldenNumberSchema,
  type GoldenRequest,
  type HoldRequest,
  type LineGolden,
  lineGoldenSchema,
  reservationSchema,
} from '@domain/golden';

export interface CatalogueQuery {
  category: GoldenCategory | null;
  pattern: string;
}

export function fetchGoldenPage(
  { category, pattern }: CatalogueQuery,
  cursor: unknown,
): Promise<Page<GoldenNumber>> {
  return rpc(
    'golden_catalogue',
    { p_category: category, p_pattern: pattern, p_cursor: cursor },
    pageSchema(goldenNumberSchema),
  );
}

export function fetchLineGolden(lineId: string): Promise<LineGolden> {
  return rpc('golden_of_line', { p_line_id: lineId }, lineGoldenSchema);
}

export function reserveGolden(request: HoldRequest, key: string): Promise<unknown> {
  return invoke('reserveGolden', { ...request, key }, reservationSchema);
}

export function releaseGolden(request: HoldRequest, key: string): Promise<unknown> {
  return invoke('releaseGolden', { ...request, key }, z.object({ released: z.boolean() }));
}

export function confirmGolden(request: GoldenRequest, key: string): Promise<unknown> {
  return invoke('confirmGolden', { ...request, key }, changeOutcomeSchema);
}
