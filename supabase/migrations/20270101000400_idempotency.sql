create table private.write_results (
  actor_id uuid not null,
  key uuid not null,
  request_hash text not null,
  result jsonb not null,
  created_at timestamptz not null default now(),
  primary key (actor_id, key)
);
alter table private.write_results enable row level security;

-- The first result of a write that is being retried, or null. A retry that overtakes its original
-- waits here for it.
create function private.recall(p_actor_id uuid, p_key uuid, p_request jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  earlier private.write_results;
begin
  perform pg_advisory_xact_lock(hashtextextended(p_actor_id::text || p_key::text, 0));
  select * into earlier from private.write_results where actor_id = p_actor_id and key = p_key;
  if earlier.request_hash <> md5(p_request::text) then
    perform private.refuse(409, 'key_reused');
  end if;
  return earlier.result;
end $$;

create function private.remember(p_actor_id uuid, p_key uuid, p_request jsonb, p_result jsonb)
returns jsonb language sql set search_path = '' as $$
  insert into private.write_results (actor_id, key, request_hash, result)
  values (p_actor_id, p_key, md5(p_request::text), p_result)
  returning result
$$;

create index write_results_age_idx on private.write_results (created_at);

-- No session, and so no retry, lives this long.
create function public.forget_old_writes() returns void
language sql security definer set search_path = '' as $$
  delete from private.write_results where created_at < now() - interval '60 days'
$$;
