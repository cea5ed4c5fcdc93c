create type public.operation_type as enum (
  'tariff', 'service', 'block', 'forwarding', 'suspend', 'resume', 'golden', 'esim', 'offer'
);
create type public.operation_state as enum ('pending', 'done', 'failed');

-- One thing that a coordinator asked for. A change to one line is a batch of one.
create table public.batches (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references public.companies,
  coordinator_id uuid not null references public.coordinators,
  -- An operation type, or 'notes' or 'import' for the company's own notes.
  kind text not null,
  request jsonb not null,
  line_count int not null,
  -- The ids of the lines that were left out, by reason.
  skipped jsonb not null default '{}',
  created_at timestamptz not null default now(),
  -- Set once no operation of the batch is pending.
  settled_at timestamptz
);
create index batches_company_idx on public.batches (company_id, created_at desc);
create index batches_open_idx on public.batches (company_id, created_at) where settled_at is null;

-- `payload` holds what changes and `before` the same keys as they were: see LineFacts in @domain.
create table public.operations (
  id uuid primary key default gen_random_uuid(),
  -- Orders operations for paging: all of a batch share one created_at.
  position bigint not null generated always as identity,
  company_id uuid not null,
  batch_id uuid not null references public.batches,
  line_id uuid not null references public.lines,
  type public.operation_type not null,
  payload jsonb not null,
  before jsonb not null,
  monthly_difference bigint not null,
  one_time_fee bigint not null,
  state public.operation_state not null default 'pending',
  error text,
  created_at timestamptz not null default now(),
  settled_at timestamptz,
  -- Null when the operator's system settled it.
  settled_by uuid references public.staff,
  check ((state = 'failed') = (error is not null)),
  check ((state = 'pending') = (settled_at is null))
);
create unique index operations_one_pending_key on public.operations (line_id, type)
where state = 'pending';
-- The operator's queue. Its condition is worded otherwise than the index above on purpose: while
-- statistics say that nothing is pending, a look-up by line would read the whole of this one.
create index operations_queue_idx on public.operations (position) where settled_at is null;
create index operations_line_idx on public.operations (line_id, position desc);
create index operations_batch_idx on public.operations (batch_id, state);

alter table public.batches enable row level security;
alter table public.operations enable row level security;

create policy "own company" on public.batches for select to authenticated
using (company_id = (select private.my_company_id()));
create policy "own company" on public.operations for select to authenticated
using (company_id = (select private.my_company_id()));

grant select on public.batches, public.operations to authenticated;
