import { z } from 'zod';

/** A toggle. Only a bulk editor, whose lines differ, can leave one as it is. */
export const settingSchema = z.enum(['leave', 'on', 'off']);
export type Setting = z.infer<typeof settingSchema>;

export function settingOf(on: boolean | undefined): Setting {
  if (on === undefined) return 'leave';
  return on ? 'on' : 'off';
}
