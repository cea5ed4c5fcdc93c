create table public.saved_reports (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references public.companies,
  coordinator_id uuid not null references public.coordinators,
  name text not null check (char_length(name) between 1 and 60),
  -- A ReportRequest in @domain.
  request jsonb not null,
  -- A PeriodPreset, which moves with the day of each run. Without one the request's dates stay.
  preset text,
  -- The month that its next monthly run is for. Null if it does not repeat.
  next_month date,
  -- The last month that it ran for, so that switching off and on never repeats one.
  last_month date
);
create unique index saved_reports_name_key on public.saved_reports (company_id, lower(name));
create index saved_reports_due_idx on public.saved_reports (next_month) where next_month is not null;

alter table public.saved_reports enable row level security;
create policy "own company" on public.saved_reports for select to authenticated
using (company_id = (select private.my_company_id()));
grant select on public.saved_reports to authenticated;

create function public.list_saved_reports() returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_company uuid := private.require_company();
begin
  return to_jsonb(array(
    select jsonb_build_object(
      'id', id, 'name', name, 'request', request, 'preset', preset, 'nextMonth', next_month,
      'coverage', private.report_coverage(
        private.uuids(request -> 'accountIds'), private.uuids(request -> 'lineIds')
      )
    )
    from public.saved_reports where company_id = v_company order by lower(name)
  ));
end $$;

grant execute on function public.list_saved_reports to authenticated;

create function private.month_end(p_month date) returns date
language sql immutable
return (p_month + interval '1 month')::date - 1;

create function private.is_month_billed(s public.saved_reports, p_month date) returns boolean
language sql stable set search_path = '' as $$
  select private.is_billed(
    s.company_id, private.uuids(s.request -> 'accountIds'), private.month_end(p_month)
  )
$$;

-- Gives a saved report its `name`, and switches `monthly`. Its first run is for last month if that
-- is still being billed, and otherwise for this one.
create function private.store_saved_report(s public.saved_reports, p_edit jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  v_this_month date := private.kyiv_month(now());
  v_last_month date := v_this_month - interval '1 month';
begin
  s.name := p_edit ->> 'name';
  s.next_month := case
    when not (p_edit -> 'monthly')::boolean then null
    when s.next_month is not null then s.next_month
    when s.last_month = v_last_month or private.is_month_billed(s, v_last_month) then v_this_month
    else v_last_month
  end;
  insert into public.saved_reports select (s).*
  on conflict (id) do update set name = excluded.name, next_month = excluded.next_month;
exception when unique_violation then
  perform private.refuse(409, 'report_name_taken');
end $$;

create function private.keep_report(r public.reports, p_request jsonb, p_keep jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  v_most_saved constant int := 50;
begin
  if (select count(*) from public.saved_reports where company_id = r.company_id) >= v_most_saved then
    perform private.refuse(409, 'too_many_saved_reports', jsonb_build_object('most', v_most_saved));
  end if;
  perform private.store_saved_report(jsonb_populate_record(null::public.saved_reports, jsonb_build_object(
    'id', gen_random_uuid(), 'company_id', r.company_id, 'coordinator_id', r.coordinator_id,
    'request', p_request, 'preset', p_keep -> 'preset'
  )), p_keep);
end $$;

create function public.edit_saved_report(p_coordinator_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_company uuid := private.company_of(p_coordinator_id);
  v_result jsonb := private.recall(p_coordinator_id, p_key, p_request);
  saved public.saved_reports;
begin
  if v_result is not null then return v_result; end if;
  perform private.next_revision(v_company, 'reports');
  select * into saved from public.saved_reports
  where id = (p_request ->> 'savedReportId')::uuid and company_id = v_company;
  if not found then perform private.refuse(404, 'not_found'); end if;

  if p_request ->> 'action' = 'delete' then
    delete from public.saved_reports where id = saved.id;
  else
    perform private.store_saved_report(saved, p_request);
  end if;
  return private.remember(p_coordinator_id, p_key, p_request, '{}');
end $$;

create view private.due_saved_reports as
select * from public.saved_reports s
where next_month < private.kyiv_month(now()) and private.is_month_billed(s, next_month);

-- Companies take turns, so that one with many saved reports does not keep the others waiting.
create function public.due_monthly_reports() returns jsonb
language sql stable security definer set search_path = '' as $$
  select to_jsonb(array(
    select id from private.due_saved_reports
    order by row_number() over (partition by company_id order by next_month, id) limit 50
  ))
$$;

-- Queues the run and moves the schedule on in one transaction, which makes it happen exactly once.
-- Null if it is no longer due.
create function public.queue_monthly_report(p_saved_report_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  saved public.saved_reports;
  report public.reports;
begin
  perform private.next_revision(company_id, 'reports')
  from public.saved_reports where id = p_saved_report_id;
  select * into saved from private.due_saved_reports where id = p_saved_report_id;
  if not found then return null; end if;

  report := private.draft_report(saved.company_id, saved.coordinator_id, saved.request);
  report.period_from := saved.next_month;
  report.period_to := private.month_end(saved.next_month);
  report.schedule_name := saved.name;
  perform private.queue_report(report);

  update public.saved_reports
  set last_month = next_month, next_month = next_month + interval '1 month' where id = saved.id;
  return jsonb_build_object('reportId', report.id);
end $$;
