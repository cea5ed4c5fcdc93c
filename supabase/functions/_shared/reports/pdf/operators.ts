import { type Ink, PALETTE } from '../palette.ts';

/** Content streams count in hundredths of a point, because integers are quicker to format. */
const UNITS_PER_POINT = 100;

export const SCALE_TO_UNITS = `${1 / UNITS_PER_POINT} 0 0 ${1 / UNITS_PER_POINT} 0 0 cm\n`;

export const toUnits = (points: number): number => Math.round(points * UNITS_PER_POINT);

function formatFillOperator(hex: string): string {
  const channels = [0, 2, 4].map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255);
  return `${channels.map((channel) => channel.toFixed(3)).join(' ')} rg\n`;
}

export const FILL_OPERATORS = Object.fromEntries(
  Object.entries(PALETTE).map(([ink, hex]) => [ink, formatFillOperator(hex)]),
) as Record<Ink, string>;
