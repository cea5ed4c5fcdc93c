create type public.notification_category as enum (
  'changes', 'limits', 'reports', 'requests', 'documents', 'chat'
);

-- One row for each reader. `kind` and `details` are a Notice in @domain, which words it.
create table public.notifications (
  id bigint generated always as identity primary key,
  company_id uuid not null,
  coordinator_id uuid not null references public.coordinators,
  category public.notification_category not null,
  kind text not null,
  details jsonb not null,
  -- The address of its subject in the app.
  path text not null check (path ~ '^/\w'),
  created_at timestamptz not null default now(),
  read_at timestamptz
);
create index notifications_reader_idx on public.notifications (coordinator_id, id desc);
create index notifications_unread_idx on public.notifications (coordinator_id, kind)
where read_at is null;
create index notifications_age_idx on public.notifications (created_at);

-- A category is on unless it stands here.
create table public.muted_categories (
  coordinator_id uuid not null references public.coordinators,
  category public.notification_category not null,
  primary key (coordinator_id, category)
);

-- Notifications that are still to be mailed. The tick sends them.
create table private.outbox (
  notification_id bigint primary key references public.notifications on delete cascade,
  attempts int not null default 0,
  -- When it is next tried. Null once it has been given up.
  due_at timestamptz default now(),
  last_error text
);
create index outbox_due_idx on private.outbox (due_at);

alter table public.notifications enable row level security;
alter table public.muted_categories enable row level security;
alter table private.outbox enable row level security;

create policy "own" on public.notifications for select to authenticated
using (coordinator_id = (select (private.my_coordinator()).id));
create policy "own" on public.muted_categories for select to authenticated
using (coordinator_id = (select (private.my_coordinator()).id));

grant select on public.notifications, public.muted_categories to authenticated;

-- Tells one coordinator, or all of a company's, in the app and by mail. It locks the company's
-- 'notifications' topic, so call it after every other lock, and for several companies in order of id.
create function private.notify(
  p_company_id uuid, p_category public.notification_category, p_kind text, p_details jsonb,
  p_path text, p_coordinator_id uuid default null
) returns void language plpgsql set search_path = '' as $$
begin
  perform private.next_revision(p_company_id, 'notifications');
  with told as (
    insert into public.notifications (company_id, coordinator_id, category, kind, details, path)
    select c.company_id, c.id, p_category, p_kind, p_details, p_path
    from public.coordinators c
    where c.company_id = p_company_id and c.revoked_at is null
      and c.id = coalesce(p_coordinator_id, c.id)
      and not exists (
        select from public.muted_categories m
        where m.coordinator_id = c.id and m.category = p_category
      )
    returning id
  )
  insert into private.outbox (notification_id) select id from told;
end $$;
