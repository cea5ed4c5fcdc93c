import { type Observable, observable, ObservableHint, type OpaqueObject } from '@legendapp/state';
import { z } from 'zod';

import type { Refusal } from '@domain/refusal';

import { type Cached, cached } from './cache';
import { serverNow } from './clock';
import { toRefusal } from '../backend/errors';

const MINUTE_MS = 60_000;

export interface EntryState<Data> {
  /** Undefined until first loaded. A failed reload leaves it, unless it is no longer to be found. */
  data: Data | undefined;
  error: Refusal | null;
}

export interface FetchContext<Data> {
  previous: Data | undefined;
  /** Shows part of the data while the rest is on its way. */
  publish: (partial: Data) => void;
}

export type Fetcher<Data> = (context: FetchContext<Data>) => Promise<Data>;

interface EntrySource<Data> {
  fetch: Fetcher<Data>;
  /** Differs from the version last loaded whenever the server's data may have changed. */
  version: () => string;
  cache: Cached<Data> | undefined;
}

/** One value mirrored from the server. Its loads run one at a time. */
export class Entry<Data> {
  // Opaque, or Legend State would compare 10,000 lines field by field on every change.
  private readonly state$: Observable<OpaqueObject<EntryState<unknown>>> = observable(
    ObservableHint.opaque<EntryState<unknown>>({ data: undefined, error: null }),
  );
  /** When the server last vouched for the data. */
  confirmedAt: number | undefined;

  private readonly source: EntrySource<Data>;
  private readonly confirmation: Cached<number> | undefined;
  private loadedVersion: string | undefined;
  private stored: Data | undefined;
  private queue: Promise<void>;
  /** Raised to disown the load that is under way. */
  private generation = 0;

  constructor(source: EntrySource<Data>) {
    this.source = source;
    this.confirmation = source.cache && cached(`${source.cache.name}.confirmedAt`, z.number());
    this.queue = this.restore();
  }

  /** Tracked when read inside a Legend State selector. */
  get state(): EntryState<Data> {
    return this.state$.get() as EntryState<Data>;
  }

  /** Loads if the server may have something newer. */
  sync(): Promise<void> {
    return this.enqueue(async () => {
      if (this.loadedVersion !== this.source.version()) await this.load();
    });
  }

  /** Loads at once, without waiting for a load that hangs. */
  reload(): Promise<void> {
    this.generation += 1;
    this.set({ error: null });
    this.queue = this.load();
    return this.queue;
  }

  /** Adds to the data, as another page does. */
  extend(fetch: Fetcher<Data>): Promise<void> {
    return this.enqueue(async () => {
      this.set({ error: null });
      await this.run(fetch);
    });
  }

  /** Notes that the data is current, if it is. */
  confirm(): void {
    if (this.loadedVersion !== this.source.version()) return;
    const now = serverNow();
    const sameMinute =
      Math.floor(now / MINUTE_MS) === Math.floor((this.confirmedAt ?? 0) / MINUTE_MS);
    this.confirmedAt = now;
    if (!sameMinute && this.stored === this.state.data) void this.confirmation?.write(now);
  }

  discard(): void {
    this.generation += 1;
  }

  private enqueue(task: () => Promise<void>): Promise<void> {
    const generation = this.generation;
    this.queue = this.queue.then(() => (generation === this.generation ? task() : undefined));
    return this.queue;
  }

  private set(change: Partial<EntryState<Data>>): void {
    const next = { ...this.state, ...change };
    if (next.data === this.state.data && next.error?.code === this.state.error?.code) return;
    this.state$.set(ObservableHint.opaque(next));
  }

  private async restore(): Promise<void> {
    const [data, confirmedAt] = await Promise.all([
      this.source.cache?.read(),
      this.confirmation?.read(),
    ]);
    if (data === undefined || this.state.data !== undefined) return;
    this.stored = data;
    this.confirmedAt = confirmedAt;
    this.set({ data });
  }

  private async load(): Promise<void> {
    const version = this.source.version();
    if (!(await this.run(this.source.fetch))) return;
    this.loadedVersion = version;
    this.confirmedAt = serverNow();
    await this.store(this.confirmedAt);
  }

  private async store(confirmedAt: number): Promise<void> {
    const { data } = this.state;
    if (data === undefined || !this.source.cache) return;
    if (data !== this.stored && !(await this.source.cache.write(data))) return;
    this.stored = data;
    await this.confirmation?.write(confirmedAt);
  }

  private async run(fetch: Fetcher<Data>): Promise<boolean> {
    const generation = this.generation;
    const isCurrent = (): boolean => generation === this.generation;
    const publish = (data: Data): void => {
      if (isCurrent()) this.set({ data, error: null });
    };
    try {
      publish(await fetch({ previous: this.state.data, publish }));
      return isCurrent();
    } catch (error) {
      if (isCurrent()) {
        this.loadedVersion = undefined;
        const refusal = toRefusal(error);
        this.set({ error: refusal, ...(refusal.status === 404 && { data: undefined }) });
      }
      return false;
    }
  }
}
