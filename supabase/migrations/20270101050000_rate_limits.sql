-- Unlogged: a count that is lost in a crash costs nothing, and writing it then waits for no disk.
create unlogged table private.call_counts (
  person_id uuid primary key,
  since timestamptz not null,
  calls int not null
);
alter table private.call_counts enable row level security;

create function private.count_call(p_person_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  counted private.call_counts;
begin
  insert into private.call_counts as c values (p_person_id, now(), 1)
  on conflict (person_id) do update set
    since = case when c.since > now() - interval '1 minute' then c.since else now() end,
    calls = case when c.since > now() - interval '1 minute' then c.calls + 1 else 1 end
  returning * into counted;
  if counted.calls > 600 then
    perform private.refuse(
      429, 'too_many_requests', jsonb_build_object('retryAt', counted.since + interval '1 minute')
    );
  end if;
end $$;

-- Who is calling an Edge Function, unless they have called too many in this minute.
create function public.admit_caller() returns jsonb
language plpgsql set search_path = '' as $$
declare
  profile jsonb := public.my_profile();
begin
  perform private.count_call((profile ->> 'id')::uuid);
  return profile;
end $$;

-- The range lets Storage's own index on the name find one company's folder.
create function private.my_uploads_this_hour(p_bucket text, p_folder text) returns bigint
language sql stable security definer set search_path = '' as $$
  select count(*) from storage.objects
  where bucket_id = p_bucket
    and name collate "C" between p_folder || '/' and p_folder || '0'
    and owner_id = auth.uid()::text
    and created_at > now() - interval '1 hour'
$$;

create policy "at most 200 uploads an hour" on storage.objects as restrictive
for insert to authenticated
with check (private.my_uploads_this_hour(bucket_id, split_part(name, '/', 1)) < 200);

grant execute on function private.count_call, private.my_uploads_this_hour, public.admit_caller
to authenticated;
