create table private.last_tick (
  is_only_row boolean primary key default true check (is_only_row),
  at timestamptz not null,
  failed_jobs jsonb not null
);
alter table private.last_tick enable row level security;

create function public.record_tick(p_failed_jobs jsonb) returns void
language sql security definer set search_path = '' as $$
  insert into private.last_tick (at, failed_jobs) values (now(), p_failed_jobs)
  on conflict (is_only_row) do update set at = excluded.at, failed_jobs = excluded.failed_jobs
$$;

create function public.database_health() returns jsonb
language plpgsql stable security definer set search_path = '' as $$
begin
  return jsonb_build_object(
    'migrations', array(select version from supabase_migrations.schema_migrations),
    'buckets', array(select jsonb_build_object('id', id, 'public', public) from storage.buckets),
    'unmanagedCompanyRefs', array(
      select c.ref from public.companies c
      where c.manager_id is null
        and exists (select from public.coordinators where company_id = c.id and revoked_at is null)
      order by c.ref
    ),
    'tick', (
      select jsonb_build_object(
        'secondsAgo', extract(epoch from now() - at)::int, 'failedJobs', failed_jobs
      )
      from private.last_tick
    )
  );
end $$;
