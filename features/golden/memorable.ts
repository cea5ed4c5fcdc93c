import range from 'lodash/range';

import { formatPhone } from '@domain/phone';

/** The country and network codes before these are the same for everyone. */
const SUBSCRIBER_DIGITS = 7;

function isMemorable(digits: string): boolean {
  const reversed = [...digits].reverse().join('');
  const repeats = /^(\d+)\1+$/.test(digits);
  const doubles = /^((\d)\2+)+$/.test(digits);
  const counts = [digits, reversed].some((run) => '0123456789'.includes(run));
  const mirrors = digits.length > 3 && digits === reversed;
  return repeats || doubles || counts || mirrors;
}

export interface NumberPart {
  text: string;
  memorable: boolean;
}

/** A number as it is shown, cut where its patterns of three or more digits start and end. */
export function memorableParts(msisdn: string): NumberPart[] {
  const marked = new Set(
    range(msisdn.length - SUBSCRIBER_DIGITS, msisdn.length - 2).flatMap((start) =>
      range(start + 3, msisdn.length + 1)
        .filter((end) => isMemorable(msisdn.slice(start, end)))
        .flatMap((end) => range(start, end)),
    ),
  );

  const parts: NumberPart[] = [];
  const symbols = formatPhone(msisdn).match(/\S\s?/g) ?? [];
  symbols.forEach((text, index) => {
    const memorable = marked.has(index);
    const last = parts.at(-1);
    if (last?.memorable === memorable) last.text += text;
    else parts.push({ text, memorable });
  });
  return parts;
}
