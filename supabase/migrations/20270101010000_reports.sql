create type public.report_state as enum ('queued', 'building', 'ready', 'failed');
create type public.report_format as enum ('pdf', 'xlsx');

create table public.reports (
  id uuid primary key,
  company_id uuid not null references public.companies,
  coordinator_id uuid not null references public.coordinators,
  -- A ReportType in @domain. The database treats all types alike.
  type text not null,
  -- Empty means all, for accounts and lines alike.
  account_ids uuid[] not null,
  line_ids uuid[] not null,
  period_from date not null,
  period_to date not null,
  format public.report_format not null,
  language public.app_language not null,
  options jsonb not null,
  -- The name of the saved report that this is a monthly run of.
  schedule_name text,
  state public.report_state not null,
  -- The latest build, and its folder in the bucket.
  job_id uuid not null unique,
  rows_done bigint not null,
  row_count bigint,
  -- One {path, size} for each part.
  files jsonb not null,
  error text,
  -- Also its cut-off: the data is fixed when the report is queued.
  created_at timestamptz not null,
  provisional boolean not null,
  -- While it is under way: with no news by then, the build has died and may be started again.
  stalls_at timestamptz,
  check (period_from <= period_to),
  check ((state = 'failed') = (error is not null)),
  check ((state = 'ready') = (files <> '[]')),
  check ((state in ('queued', 'building')) = (stalls_at is not null))
);
create index reports_company_idx on public.reports (company_id, created_at desc, id desc);
create index reports_under_way_idx on public.reports (company_id) where stalls_at is not null;

alter table public.reports enable row level security;
create policy "own company" on public.reports for select to authenticated
using (company_id = (select private.my_company_id()));
grant select on public.reports to authenticated;

insert into storage.buckets (id, name, public) values ('reports', 'reports', false)
on conflict (id) do nothing;

create function private.is_my_report_file(p_path text) returns boolean
language sql stable set search_path = '' as $$
  select exists (
    select from public.reports
    where company_id = (select private.my_company_id())
      and files @> jsonb_build_array(jsonb_build_object('path', p_path))
  )
$$;
grant execute on function private.is_my_report_file to authenticated;

create policy "own company's reports" on storage.objects for select to authenticated
using (bucket_id = 'reports' and private.is_my_report_file(name));

-- What a report or a saved set-up is narrowed to, as people know it.
create function private.report_coverage(p_account_ids uuid[], p_line_ids uuid[]) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'accountNumbers', array(
      select account_number from public.accounts where id = any (p_account_ids) order by 1
    ),
    'lineCount', cardinality(p_line_ids),
    'msisdn', (
      select msisdn from public.lines where cardinality(p_line_ids) = 1 and id = p_line_ids[1]
    )
  )
$$;

create function private.report_json(r public.reports) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', r.id, 'type', r.type, 'format', r.format, 'language', r.language, 'options', r.options,
    'period', jsonb_build_object('from', r.period_from, 'to', r.period_to),
    'coverage', private.report_coverage(r.account_ids, r.line_ids),
    'scheduleName', r.schedule_name, 'state', r.state, 'rowsDone', r.rows_done,
    'rowCount', r.row_count, 'files', r.files, 'error', r.error, 'createdAt', r.created_at,
    'provisional', r.provisional, 'stallsAt', r.stalls_at,
    'author', (select full_name from public.coordinators where id = r.coordinator_id),
    'companyName', (select name from public.companies where id = r.company_id)
  )
$$;

create function private.page_of_reports(p_company_ids uuid[], p_filter jsonb, p_cursor jsonb)
returns jsonb language sql stable set search_path = '' as $$
  with page as (
    select r, row_number() over (order by created_at desc, id desc) as n
    from public.reports r
    where company_id = any (p_company_ids)
      and (coalesce(p_filter -> 'types', '[]') = '[]' or p_filter -> 'types' ? type)
      and (coalesce(p_filter -> 'states', '[]') = '[]' or p_filter -> 'states' ? state::text)
      and (
        coalesce(p_filter -> 'companyIds', '[]') = '[]' or p_filter -> 'companyIds' ? company_id::text
      )
      and (
        p_cursor ->> 'id' is null
        or (created_at, id) < ((p_cursor ->> 'at')::timestamptz, (p_cursor ->> 'id')::uuid)
      )
    order by created_at desc, id desc limit 21
  )
  select jsonb_build_object(
    'rows', array(select private.report_json(r) from page where n <= 20 order by n),
    'next', (
      select jsonb_build_object('at', (r).created_at, 'id', (r).id)
      from page where n = 20 and exists (select from page where n > 20)
    )
  )
$$;

create function public.list_reports(p_filter jsonb default '{}', p_cursor jsonb default null)
returns jsonb language plpgsql stable set search_path = '' as $$
begin
  return private.page_of_reports(array[private.require_company()], p_filter, p_cursor);
end $$;

create function public.get_report(p_report_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_company uuid := private.require_company();
  report public.reports;
begin
  select * into report from public.reports where id = p_report_id and company_id = v_company;
  if not found then perform private.refuse(404, 'not_found'); end if;
  return private.report_json(report);
end $$;

-- A manager sees how their companies' reports are doing, but cannot open the files.
create function public.staff_reports(p_filter jsonb default '{}', p_cursor jsonb default null)
returns jsonb language plpgsql stable security definer set search_path = '' as $$
begin
  perform private.require_staff('manager');
  return private.page_of_reports(array(select private.my_managed_company_ids()), p_filter, p_cursor);
end $$;

grant execute on function
  private.report_coverage, private.report_json, private.page_of_reports,
  public.list_reports, public.get_report, public.staff_reports
to authenticated;
