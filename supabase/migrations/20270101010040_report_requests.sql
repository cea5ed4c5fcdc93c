-- A ReportRequest as a report that is not stored yet.
create function private.draft_report(p_company_id uuid, p_coordinator_id uuid, p_request jsonb)
returns public.reports language plpgsql set search_path = '' as $$
declare
  r public.reports;
begin
  r.id := gen_random_uuid();
  r.company_id := p_company_id;
  r.coordinator_id := p_coordinator_id;
  r.type := p_request ->> 'type';
  r.account_ids := array(select distinct unnest(private.uuids(p_request -> 'accountIds')));
  r.line_ids := array(select distinct unnest(private.uuids(p_request -> 'lineIds')));
  r.period_from := p_request #>> '{period, from}';
  r.period_to := p_request #>> '{period, to}';
  r.format := p_request ->> 'format';
  r.language := p_request ->> 'language';
  r.options := p_request -> 'options';

  if exists (
    select unnest(r.account_ids) except select id from public.accounts where company_id = p_company_id
  ) or exists (
    select unnest(r.line_ids) except select id from public.lines where company_id = p_company_id
  ) then
    perform private.refuse(404, 'not_found');
  end if;
  return r;
end $$;

create function public.preview_report_scope(p_coordinator_id uuid, p_request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  r public.reports := private.draft_report(
    private.company_of(p_coordinator_id), p_coordinator_id, p_request
  );
begin
  r.created_at := now();
  r.provisional := not private.is_billed(r.company_id, r.account_ids, r.period_to);
  return private.report_scope(r);
end $$;

create function public.submit_report(p_coordinator_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_company uuid := private.company_of(p_coordinator_id);
  v_result jsonb := private.recall(p_coordinator_id, p_key, p_request);
  report public.reports;
begin
  if v_result is not null then return v_result; end if;
  report := private.queue_report(private.draft_report(v_company, p_coordinator_id, p_request));
  if p_request ? 'keep' then
    perform private.keep_report(report, p_request - 'keep', p_request -> 'keep');
  end if;
  return private.remember(
    p_coordinator_id, p_key, p_request, jsonb_build_object('reportId', report.id)
  );
end $$;

-- A report is within reach of its company's coordinators and of that company's manager.
create function public.require_report(p_person_id uuid, p_report_id uuid) returns void
language sql stable security definer set search_path = '' as $$
  select private.refuse(404, 'not_found')
  where not exists (
    select from public.reports r join public.companies c on c.id = r.company_id
    where r.id = p_report_id and (
      c.manager_id = p_person_id
      or c.id = (select company_id from public.coordinators where id = p_person_id)
    )
  )
$$;

-- A manager may only retry, and not what the company has cancelled.
create function public.manage_report(p_person_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_result jsonb := private.recall(p_person_id, p_key, p_request);
  v_action text := p_request ->> 'action';
  v_id uuid := p_request ->> 'reportId';
  report public.reports;
begin
  if v_result is not null then return v_result; end if;
  report := private.lock_report(v_id);
  perform public.require_report(p_person_id, v_id);
  if exists (select from public.staff where id = p_person_id)
    and (v_action <> 'retry' or report.error = 'report_cancelled')
  then
    perform private.refuse(403, 'forbidden');
  end if;

  case v_action
    when 'retry' then
      -- Otherwise a colleague has just done it.
      if report.state = 'failed' then report := private.queue_report(report); end if;
    when 'runAgain' then
      report.id := gen_random_uuid();
      report.coordinator_id := p_person_id;
      report.schedule_name := null;
      report := private.queue_report(report);
    when 'cancel' then
      if report.state = 'ready' then perform private.refuse(409, 'report_already_built'); end if;
      perform private.fail_report(v_id, 'report_cancelled');
    when 'delete' then
      delete from public.reports where id = v_id;
  end case;

  return private.remember(
    p_person_id, p_key, p_request, jsonb_build_object('reportId', report.id, 'jobId', report.job_id)
  );
end $$;
