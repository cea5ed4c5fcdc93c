import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

type Named = Pick<Line, 'label' | 'msisdn'>;

export const lineName = (line: Named): string => line.label ?? formatPhone(line.msisdn);

/** "Olena Kovalenko · +380 50 214 08 31" */
export function lineFullName(line: Named): string {
  return [line.label, formatPhone(line.msisdn)].filter(Boolean).join(' · ');
}
