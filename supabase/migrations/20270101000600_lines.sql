create type public.line_status as enum ('active', 'suspended', 'blocked', 'pending');
create type public.sim_type as enum ('physical', 'esim');
create type public.forwarding_condition as enum ('always', 'busy', 'noAnswer', 'unreachable');

create table public.lines (
  id uuid primary key default gen_random_uuid(),
  ref text not null unique,
  company_id uuid not null,
  account_id uuid not null,
  msisdn text not null check (msisdn ~ '^\+[1-9]\d{6,14}$'),
  tariff_id text not null references public.tariffs,
  network_status public.line_status not null,
  -- A suspend or resume is under way. Failing it clears the flag, and the earlier status is back.
  status_changing boolean not null default false,
  status public.line_status not null generated always as (
    case when status_changing and network_status <> 'blocked' then 'pending' else network_status end
  ) stored,
  blocked_reason text,
  sim_type public.sim_type not null,
  iccid text not null,
  -- The SIM that was reported lost or stolen. Resume warns for as long as it is the line's SIM.
  lost_iccid text,

  -- The company's own notes, which no feed overwrites.
  label text check (char_length(label) between 1 and 60),
  cost_centre text check (char_length(cost_centre) between 1 and 60),
  monthly_limit bigint check (monthly_limit > 0),

  remaining_minutes int,
  remaining_data_mb int,
  remaining_sms int,
  last_used_at timestamptz,
  opened_at timestamptz not null default now(),
  closed_at timestamptz,
  -- When the stored state was true in the network. A feed read before it is out of date.
  state_at timestamptz not null,
  -- Set by every write that changes what sync_lines returns for this line.
  revision bigint not null,
  foreign key (account_id, company_id) references public.accounts (id, company_id),
  -- Deferrable, so that one feed can move a number from line to line.
  constraint one_open_line_a_number exclude (msisdn with =) where (closed_at is null) deferrable
);
create index lines_sync_idx on public.lines (company_id, revision, id);
create index lines_account_idx on public.lines (account_id) where closed_at is null;

create table public.line_services (
  line_id uuid not null references public.lines,
  service_id text not null references public.services,
  company_id uuid not null,
  active boolean not null,
  since timestamptz not null default now(),
  primary key (line_id, service_id)
);

create table public.forwardings (
  line_id uuid not null references public.lines,
  condition public.forwarding_condition not null,
  company_id uuid not null,
  target text not null check (target ~ '^\+[1-9]\d{6,14}$'),
  delay_sec int check (delay_sec between 5 and 30),
  primary key (line_id, condition),
  check ((condition = 'noAnswer') = (delay_sec is not null))
);

alter table public.lines enable row level security;
alter table public.line_services enable row level security;
alter table public.forwardings enable row level security;

create policy "own company" on public.lines for select to authenticated
using (company_id = (select private.my_company_id()));
create policy "own company" on public.line_services for select to authenticated
using (company_id = (select private.my_company_id()));
create policy "own company" on public.forwardings for select to authenticated
using (company_id = (select private.my_company_id()));

grant select on public.lines, public.line_services, public.forwardings to authenticated;

create view private.line_forwarding with (security_invoker = true) as
select line_id, jsonb_object_agg(
  condition, jsonb_strip_nulls(jsonb_build_object('target', target, 'delaySec', delay_sec))
) as rules
from public.forwardings group by line_id;

-- A line's services and forwarding as operations and events spell them.
create view private.line_settings with (security_invoker = true) as
select
  l.id as line_id,
  coalesce((
    select jsonb_object_agg(s.service_id, true)
    from public.line_services s where s.line_id = l.id and s.active
  ), '{}') as services,
  coalesce((select rules from private.line_forwarding where line_id = l.id), '{}') as forwarding
from public.lines l;

grant select on private.line_forwarding to authenticated;

-- Writes `services` and `forwarding` from rows of {line_id, company_id, payload}.
create function private.apply_line_settings(p_rows jsonb) returns void
language sql set search_path = '' as $$
  with changed as (
    select * from jsonb_to_recordset(p_rows) r (line_id uuid, company_id uuid, payload jsonb)
  ), rules as (
    select line_id, company_id, key::public.forwarding_condition as condition, value as rule
    from changed, jsonb_each(payload -> 'forwarding')
  ), toggled as (
    insert into public.line_services as s (line_id, service_id, company_id, active)
    select line_id, key, company_id, value::boolean from changed, jsonb_each(payload -> 'services')
    on conflict (line_id, service_id) do update set active = excluded.active, since = now()
    where s.active <> excluded.active
  ), cleared as (
    delete from public.forwardings f using rules r
    where f.line_id = r.line_id and f.condition = r.condition and r.rule = 'null'
  )
  insert into public.forwardings (line_id, condition, company_id, target, delay_sec)
  select line_id, condition, company_id, rule ->> 'target', (rule ->> 'delaySec')::int
  from rules where rule <> 'null'
  on conflict (line_id, condition) do update
  set target = excluded.target, delay_sec = excluded.delay_sec
$$;
