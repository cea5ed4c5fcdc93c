-- A report that is under way. Whatever changes a job or its report first takes the company's
-- 'reports' topic, which is both their lock and what tells the app to look again.
create table private.report_jobs (
  id uuid primary key,
  report_id uuid not null unique references public.reports on delete cascade,
  scope jsonb not null,
  -- Where the next step starts. Only the builder reads it.
  checkpoint jsonb,
  step int not null default 1,
  -- How often this step has been started.
  attempts int not null default 0,
  -- The share of the usual work that a step takes on. It halves for a step's last attempt, in case
  -- the others ran out of CPU time or memory.
  pace real not null default 1,
  lease uuid
);

-- Folders that may hold files which no report lists. A step that has lost its lease can still store
-- one, so each folder is swept a last time once no such step can be alive.
create table private.report_sweeps (
  job_id uuid primary key,
  due_at timestamptz not null default now() + interval '10 minutes'
);

alter table private.report_jobs enable row level security;
alter table private.report_sweeps enable row level security;

create function private.end_report_job() returns trigger
language plpgsql set search_path = '' as $$
begin
  delete from private.report_jobs where id = old.job_id;
  delete from private.report_lines where job_id = old.job_id;
  insert into private.report_sweeps (job_id) values (old.job_id)
  on conflict (job_id) do update set due_at = excluded.due_at;
  return null;
end $$;

create trigger end_job after update of state on public.reports
for each row when (new.state in ('ready', 'failed')) execute function private.end_report_job();
create trigger end_job_of_deleted after delete on public.reports
for each row execute function private.end_report_job();

-- All coordinators hear of a monthly run. An author hears of a build too long to have waited for.
create function private.announce_report() returns trigger
language plpgsql set search_path = '' as $$
begin
  perform private.notify(
    new.company_id, 'reports', case new.state when 'ready' then 'reportReady' else 'reportFailed' end,
    jsonb_build_object('type', new.type, 'periodFrom', new.period_from, 'periodTo', new.period_to),
    '/reports/' || new.id, case when new.schedule_name is null then new.coordinator_id end
  );
  return null;
end $$;

create trigger tell_coordinators after update of state on public.reports
for each row when (
  new.state in ('ready', 'failed') and new.error is distinct from 'report_cancelled'
  and (new.schedule_name is not null or new.created_at < now() - interval '1 minute')
) execute function private.announce_report();

create function private.lock_report(p_report_id uuid) returns public.reports
language plpgsql set search_path = '' as $$
begin
  perform private.next_revision(company_id, 'reports') from public.reports where id = p_report_id;
  return (select r from public.reports r where id = p_report_id);
end $$;

create function private.fail_report(p_report_id uuid, p_error text) returns void
language sql set search_path = '' as $$
  update public.reports set state = 'failed', error = p_error, stalls_at = null
  where id = p_report_id and stalls_at is not null
$$;

-- Queues a new or failed report, and fixes its data.
create function private.queue_report(r public.reports) returns public.reports
language plpgsql set search_path = '' as $$
declare
  v_most_under_way constant int := 5;
begin
  perform private.next_revision(r.company_id, 'reports');
  if v_most_under_way <= (
    select count(*) from public.reports where company_id = r.company_id and stalls_at is not null
  ) then
    perform private.refuse(409, 'too_many_reports', jsonb_build_object('most', v_most_under_way));
  end if;

  r.job_id := gen_random_uuid();
  r.state := 'queued';
  r.rows_done := 0;
  r.row_count := null;
  r.files := '[]';
  r.error := null;
  r.created_at := clock_timestamp();
  r.stalls_at := r.created_at + interval '15 seconds';
  r.provisional := not private.is_billed(r.company_id, r.account_ids, r.period_to);
  delete from public.reports where id = r.id;
  insert into public.reports select (r).*;

  with copied as (
    insert into private.report_lines
    select * from private.current_report_lines(private.report_filter_of(r))
  )
  insert into private.report_jobs (id, report_id, scope)
  values (r.job_id, r.id, private.report_scope(r));
  return r;
end $$;

-- The next step of a build, or null if there is none or another worker has it.
create function public.lease_report_step(p_report_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  report public.reports := private.lock_report(p_report_id);
  job private.report_jobs;
begin
  update private.report_jobs
  set lease = gen_random_uuid(), attempts = attempts + 1,
    pace = case attempts when 2 then pace / 2 else pace end
  where id = report.job_id and (lease is null or report.stalls_at <= now())
  returning * into job;
  if not found then return null; end if;
  if job.attempts > 3 then
    perform private.fail_report(p_report_id, 'report_interrupted');
    return null;
  end if;

  update public.reports set state = 'building', stalls_at = now() + interval '1 minute'
  where id = p_report_id;
  return to_jsonb(job);
end $$;

-- Saves a step's work if it still holds the lease, and answers the report's state if it does. The
-- last step brings `files`, which is the only way to 'ready'.
create function public.save_report_step(p_report_id uuid, p_lease uuid, p_outcome jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  report public.reports := private.lock_report(p_report_id);
  v_state public.report_state := case when p_outcome ? 'files' then 'ready' else 'building' end;
begin
  update private.report_jobs
  set checkpoint = p_outcome -> 'checkpoint', step = step + 1, attempts = 0, lease = null
  where id = report.job_id and lease = p_lease;
  if not found then return null; end if;

  update public.reports set
    state = v_state,
    rows_done = (p_outcome ->> 'rowsDone')::bigint,
    row_count = (p_outcome ->> 'rowCount')::bigint,
    files = coalesce(p_outcome -> 'files', '[]'),
    stalls_at = case v_state when 'building' then now() + interval '15 seconds' end
  where id = p_report_id;
  return jsonb_build_object('state', v_state);
end $$;

-- The step is tried again after a pause, unless that cannot help or this was its third attempt.
create function public.fail_report_step(
  p_report_id uuid, p_lease uuid, p_error text, p_hopeless boolean
) returns void language plpgsql security definer set search_path = '' as $$
declare
  report public.reports := private.lock_report(p_report_id);
  v_attempts int;
begin
  update private.report_jobs set lease = null where id = report.job_id and lease = p_lease
  returning attempts into v_attempts;
  if not found then return; end if;

  if p_hopeless or v_attempts >= 3 then
    perform private.fail_report(p_report_id, p_error);
  else
    update public.reports set stalls_at = now() + v_attempts * interval '5 seconds'
    where id = p_report_id;
  end if;
end $$;

-- The reports to start again. One that no worker has taken up for half an hour fails instead.
create function public.stalled_reports() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_given_up timestamptz := now() - interval '30 minutes';
  v_id uuid;
begin
  for v_id in select id from public.reports where stalls_at < v_given_up order by company_id loop
    if (private.lock_report(v_id)).stalls_at < v_given_up then
      perform private.fail_report(v_id, 'report_interrupted');
    end if;
  end loop;
  return to_jsonb(array(
    select id from public.reports where stalls_at <= now() order by stalls_at limit 50
  ));
end $$;

-- The objects that a finished job stored and that its report does not list. Empty while it runs.
create function public.list_orphaned_report_files(p_job_id uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select to_jsonb(array(
    select o.name from storage.objects o
    where o.bucket_id = 'reports' and starts_with(o.name, p_job_id || '/')
      and not exists (select from private.report_jobs where id = p_job_id)
      and not exists (
        select from public.reports r
        where r.job_id = p_job_id and jsonb_path_query_array(r.files, '$[*].path') ? o.name
      )
  ))
$$;

create function public.due_report_sweeps() returns jsonb
language sql stable security definer set search_path = '' as $$
  select to_jsonb(array(
    select job_id from private.report_sweeps where due_at <= now() order by due_at limit 100
  ))
$$;

create function public.finish_report_sweep(p_job_id uuid) returns void
language sql security definer set search_path = '' as $$
  delete from private.report_sweeps where job_id = p_job_id and due_at <= now()
$$;
