create type public.request_type as enum ('ownerChange', 'accountAction', 'companyData', 'other');
create type public.request_status as enum ('new', 'inProgress', 'needsInfo', 'done', 'rejected');

create table public.requests (
  id uuid primary key default gen_random_uuid(),
  -- What people quote to each other.
  number bigint not null unique generated always as identity (start with 1001),
  company_id uuid not null references public.companies,
  type public.request_type not null,
  kind text check ((kind is not null) = (type = 'accountAction')),
  -- The form's own fields, with lines, account and tariff as they were when it was filed.
  details jsonb not null,
  description text not null,
  status public.request_status not null default 'new',
  created_at timestamptz not null default now(),
  -- Lists are ordered and paged by it.
  last_entry_id bigint not null default 0
);
create index requests_list_idx on public.requests (company_id, last_entry_id desc);

-- A request's thread. The first entry holds its description and attachments.
create table public.request_entries (
  id bigint generated always as identity primary key,
  request_id uuid not null references public.requests,
  company_id uuid not null,
  coordinator_id uuid references public.coordinators,
  manager_id uuid references public.staff,
  author_name text not null,
  text text not null,
  -- The status that this entry set, if it changed it.
  status public.request_status,
  created_at timestamptz not null default now(),
  check (num_nonnulls(coordinator_id, manager_id) = 1)
);
create index request_entries_thread_idx on public.request_entries (request_id, id);

create trigger append_only before update or delete on public.request_entries
for each statement execute function private.forbid_rewrite();

create table public.request_files (
  entry_id bigint not null references public.request_entries,
  position int not null check (position between 1 and 5),
  company_id uuid not null,
  path text not null,
  name text not null,
  mime_type text not null,
  size int not null check (size > 0),
  primary key (entry_id, position)
);
create index request_files_path_idx on public.request_files (path);

-- The manager's latest entry, for each coordinator who has not seen it.
create table public.unread_requests (
  coordinator_id uuid not null references public.coordinators,
  request_id uuid not null references public.requests,
  entry_id bigint not null,
  primary key (coordinator_id, request_id)
);

alter table public.requests enable row level security;
alter table public.request_entries enable row level security;
alter table public.request_files enable row level security;
alter table public.unread_requests enable row level security;

create policy "of a visible company" on public.requests for select to authenticated
using (company_id in (select id from public.companies));
create policy "of a visible company" on public.request_entries for select to authenticated
using (company_id in (select id from public.companies));
create policy "of a visible company" on public.request_files for select to authenticated
using (company_id in (select id from public.companies));
create policy "own" on public.unread_requests for select to authenticated
using (coordinator_id = (select (private.my_coordinator()).id));

grant select on public.requests, public.request_entries, public.request_files, public.unread_requests
to authenticated;

-- For what a coordinator and their manager both read: the one's company, or the other's companies.
create function private.require_visible_companies() returns uuid[]
language plpgsql stable set search_path = '' as $$
declare
  v_own uuid := private.my_company_id();
begin
  if v_own is not null then return array[v_own]; end if;
  perform private.require_staff('manager');
  return array(select private.my_managed_company_ids());
end $$;

create function private.request_summary(r public.requests) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', r.id, 'number', r.number, 'type', r.type, 'kind', r.kind, 'topic', r.details ->> 'topic',
    'status', r.status, 'company', jsonb_build_object('id', c.id, 'name', c.name),
    'updatedAt', e.created_at, 'lastAuthor', case when e.manager_id is null then 'coordinator' else 'manager' end,
    'preview', left(coalesce(nullif(e.text, ''), r.description), 200),
    'unread', exists (select from public.unread_requests u where u.request_id = r.id)
  )
  from public.companies c, public.request_entries e
  where c.id = r.company_id and e.id = r.last_entry_id
$$;

-- An empty filter lets everything through.
create function public.list_requests(
  p_statuses public.request_status[] default '{}', p_types public.request_type[] default '{}',
  p_company_ids uuid[] default '{}', p_cursor bigint default null
) returns jsonb language plpgsql stable set search_path = '' as $$
declare
  page_size constant int := 30;
  v_companies uuid[] := private.require_visible_companies();
  v_found public.requests[] := array(
    select r from public.requests r
    where r.company_id = any (v_companies)
      and (p_statuses = '{}' or r.status = any (p_statuses))
      and (p_types = '{}' or r.type = any (p_types))
      and (p_company_ids = '{}' or r.company_id = any (p_company_ids))
      and (p_cursor is null or r.last_entry_id <= p_cursor)
    order by r.last_entry_id desc limit page_size + 1
  );
begin
  return jsonb_build_object(
    'rows', array(select private.request_summary(r) from unnest(v_found[:page_size]) r),
    'next', (v_found[page_size + 1]).last_entry_id
  );
end $$;

create function public.get_request(p_request_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_companies uuid[] := private.require_visible_companies();
  r public.requests;
begin
  select * into r from public.requests where id = p_request_id and company_id = any (v_companies);
  if not found then perform private.refuse(404, 'not_found'); end if;

  return private.request_summary(r) || jsonb_build_object(
    'details', r.details,
    'entries', array(
      select jsonb_build_object(
        'id', e.id, 'author', case when e.manager_id is null then 'coordinator' else 'manager' end,
        'authorName', e.author_name, 'text', e.text, 'status', e.status, 'at', e.created_at,
        'attachments', array(
          select jsonb_build_object('path', path, 'name', name, 'mimeType', mime_type, 'size', size)
          from public.request_files where entry_id = e.id order by position
        )
      )
      from public.request_entries e where e.request_id = r.id order by e.id
    )
  );
end $$;

create function public.count_unread_requests() returns int
language plpgsql stable set search_path = '' as $$
declare
  me public.coordinators := private.require_coordinator();
begin
  return (select count(*) from public.unread_requests where coordinator_id = me.id);
end $$;

-- p_entry_id is the last entry on the reader's screen, so a newer one stays unread.
create function public.mark_request_read(p_request_id uuid, p_entry_id bigint) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me public.coordinators := private.require_coordinator();
begin
  perform private.next_revision(me.company_id, 'requests');
  delete from public.unread_requests
  where coordinator_id = me.id and request_id = p_request_id and entry_id <= p_entry_id;
  if not found then return; end if;

  perform private.next_revision(me.company_id, 'notifications');
  update public.notifications set read_at = now()
  where coordinator_id = me.id and read_at is null and path = '/requests/' || p_request_id;
end $$;

create function public.list_managed_companies() returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  me public.staff := private.require_staff('manager');
begin
  return to_jsonb(array(
    select jsonb_build_object('id', id, 'name', name, 'taxCode', tax_code)
    from public.companies where manager_id = me.id order by name, id
  ));
end $$;

grant execute on function
  private.require_visible_companies, private.request_summary, public.list_requests,
  public.get_request, public.count_unread_requests, public.mark_request_read,
  public.list_managed_companies
to authenticated;
