create type public.event_result as enum ('requested', 'done', 'failed');

-- Who changed what and when. An operation writes one event when requested and one when settled.
create table public.events (
  id bigint generated always as identity primary key,
  company_id uuid not null,
  at timestamptz not null default now(),
  -- A batch's kind, or 'feed' for a change that the operator made itself.
  kind text not null,
  result public.event_result not null,
  -- Ids carry no foreign keys: their rows are never deleted, and each key costs a look-up a row.
  line_id uuid,
  account_id uuid,
  batch_id uuid,
  operation_id uuid,
  coordinator_id uuid,
  before jsonb not null,
  after jsonb not null,
  error text
);
create index events_company_idx on public.events (company_id, at, id);
create index events_line_idx on public.events (line_id, id);
create index events_billing_names_idx on public.events (line_id, at)
where result = 'done' and after ?| '{msisdn, label, costCentre}';
create index events_batch_idx on public.events (batch_id, id);

create trigger append_only before update or delete or truncate on public.events
for each statement execute function private.forbid_rewrite();

alter table public.events enable row level security;
create policy "own company" on public.events for select to authenticated
using (company_id = (select private.my_company_id()));
grant select on public.events to authenticated;
