import { type Day, kyivDay } from '@domain/kyiv-time';
import type { Message } from '@domain/message';

import type { Unsent } from './unsent/queue';

export interface TimelineItem {
  message: Message | Unsent;
  /** Set on the first message of a day. */
  dayMark: Day | null;
}

export const isSent = (message: Message | Unsent): message is Message => 'position' in message;

/** After more new messages than one page holds, starts afresh, so that a thread never has a gap. */
export function withNewer(held: Message[], newer: Message[]): Message[] {
  if (!newer[0]) return held;
  return held.at(-1)?.position === newer[0].position - 1 ? [...held, ...newer] : newer;
}

/** The thread and then what waits to join it. A message whose reply was lost stands in both. */
export function buildTimeline(sent: Message[], unsent: Unsent[]): TimelineItem[] {
  const sentIds = new Set(sent.map(({ id }) => id));
  let latestDay = '';
  return [...sent, ...unsent.filter(({ id }) => !sentIds.has(id))].map((message) => {
    const day = kyivDay(message.at);
    if (day <= latestDay) return { message, dayMark: null };
    latestDay = day;
    return { message, dayMark: day };
  });
}
