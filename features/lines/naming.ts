import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

type Named = Pick<Line, 'label' | 'msisdn'>;

export const lineName = (line: Named): string => line.label ?? formatPhone(line.msisdn);

/** "Olena Kovalenko · +380 50 214 08 31" */
export function lineFullName(line: Named): string {
  const nonBreakingNumber = formatPhone(line.msisdn).replaceAll(' ', '\u00A0');
  return [line.label, nonBreakingNumber].filter(Boolean).join(' · ');
}
