import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { Refusal } from '@domain/refusal';

import { refresh } from './pulse';
import { isAnswer, toRefusal } from '../backend/errors';

export interface TaskState {
  busy: boolean;
  error: Refusal | null;
  /** Starts the last run again, without waiting for it. */
  retry: () => void;
}

export interface Task<Input> extends TaskState {
  /** Ignored while busy, so a double tap does nothing. */
  run: (input: Input) => void;
  clearError: () => void;
}

/** Something that the user sets off and waits for. */
export function useTask<Input = void, Output = unknown>(
  perform: (input: Input) => Promise<Output>,
  onDone?: (output: Output, input: Input) => void,
): Task<Input> {
  const [state, setState] = useState<Pick<TaskState, 'busy' | 'error'>>({
    busy: false,
    error: null,
  });
  const latest = useRef<{ input: Input; running: boolean }>(null);

  async function start(input: Input): Promise<void> {
    const attempt = { input, running: true };
    latest.current = attempt;
    setState({ busy: true, error: null });
    let error: Refusal | null = null;
    try {
      const output = await perform(input);
      if (latest.current === attempt) onDone?.(output, input);
    } catch (thrown) {
      error = toRefusal(thrown);
    }
    attempt.running = false;
    if (latest.current === attempt) setState({ busy: false, error });
  }

  return {
    ...state,
    run(input) {
      if (!latest.current?.running) void start(input);
    },
    retry() {
      if (latest.current) void start(latest.current.input);
    },
    clearError: () => setState((current) => ({ ...current, error: null })),
  };
}

/**
 * A task that changes something on the server. Until it is answered, the same input goes with the
 * same idempotency key, so a retry never doubles it. The screen is current by the time it ends.
 */
export function useWrite<Input = void, Output = unknown>(
  perform: (input: Input, key: string) => Promise<Output>,
  onDone?: (output: Output, input: Input) => void,
): Task<Input> {
  const unanswered = useRef<{ request: string | undefined; key: string }>(null);

  return useTask(async (input: Input) => {
    const request = JSON.stringify(input);
    const attempt = {
      request,
      key:
        unanswered.current && unanswered.current.request === request
          ? unanswered.current.key
          : randomUUID(),
    };
    unanswered.current = attempt;
    const answered = async (): Promise<void> => {
      await refresh();
      if (unanswered.current === attempt) unanswered.current = null;
    };
    try {
      const output = await perform(input, attempt.key);
      await answered();
      return output;
    } catch (thrown) {
      const refusal = toRefusal(thrown);
      // A refusal usually means that the screen was out of date.
      if (isAnswer(refusal)) await answered();
      throw refusal;
    }
  }, onDone);
}
