import { useEffect } from 'react';

import { useProfile } from '@/context/session';
import { uploadFile } from '@/features/attachments';
import { isAnswer, toRefusal } from '@/lib/backend/errors';
import { pulseHeard } from '@/lib/data/pulse';
import { CHAT_BUCKET } from '@domain/message';
import type { Role } from '@domain/profile';

import { sendMessage } from '../api';
import { catchUp } from '../store';
import { heldImageUri } from './held-images';
import { discardUnsent, restoreUnsent, setFailure, type Unsent, unsent$ } from './queue';

const MAX_SERVER_FAULTS = 3;
/** These say nothing about the message, which keeps its place in the queue. */
const PASSING = ['unreachable', 'too_many_requests', 'unauthorized', 'signed_out'];

async function deliver(message: Unsent, role: Role): Promise<void> {
  const { id, authorId, companyId, text } = message;
  const held = message.image && { ...message.image, uri: await heldImageUri(message.image) };
  const image = held && (await uploadFile(CHAT_BUCKET, companyId, held));
  await sendMessage({ authorId, companyId, text, image }, id);
  // It leaves the queue only once the thread shows it.
  await catchUp(role, companyId);
  await discardUnsent(message);
}

/** Sends one person's queue, a message at a time. Returns the way to stop. */
function startSending(authorId: string, role: Role): () => void {
  const restored = restoreUnsent(authorId).catch(toRefusal);
  let stopped = false;
  let busy = false;
  let serverFaults = 0;

  /** False if the queue has to wait for the next beat. */
  async function sendNext(): Promise<boolean> {
    const message = unsent$.peek().find(({ failure }) => !failure);
    if (stopped || !message) return false;
    try {
      await deliver(message, role);
    } catch (error) {
      const refusal = toRefusal(error);
      if (PASSING.includes(refusal.code)) return false;
      if (!isAnswer(refusal) && ++serverFaults < MAX_SERVER_FAULTS) return false;
      await setFailure(message, { code: refusal.code, details: refusal.details });
    }
    serverFaults = 0;
    return true;
  }

  async function sendAll(): Promise<void> {
    if (busy) return;
    busy = true;
    await restored;
    while (await sendNext());
    busy = false;
  }

  const wake = (): void => void sendAll();
  const stops = [unsent$.onChange(wake), pulseHeard.on(wake)];
  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
  };
}

/** Draws nothing. While it is mounted, unsent messages go out whichever screen is open. */
export function UnsentMessageSender(): null {
  const { id, role } = useProfile();
  useEffect(() => startSending(id, role), [id, role]);
  return null;
}
