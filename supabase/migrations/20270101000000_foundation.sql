-- Helpers live in `private`, which the data API does not expose.
create schema private;
grant usage on schema private to authenticated, service_role;

-- Everything starts closed: a client reaches a table or function only through its own grant.
alter default privileges revoke execute on functions from public;
alter default privileges in schema public revoke all on functions from anon, authenticated;
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;
alter default privileges in schema public grant execute on functions to service_role;

-- The data API turns SQLSTATE PTnnn into HTTP status nnn. The app words the code.
create function private.refuse(p_status int, p_code text, p_details jsonb default '{}')
returns void language plpgsql set search_path = '' as $$
begin
  raise exception using errcode = 'PT' || p_status, message = p_code, detail = p_details::text;
end $$;

create function private.kyiv_day(p_at timestamptz) returns date
language sql immutable parallel safe
return (p_at at time zone 'Europe/Kyiv')::date;

create function private.kyiv_month(p_at timestamptz) returns date
language sql immutable parallel safe
return date_trunc('month', p_at at time zone 'Europe/Kyiv')::date;

create function private.kyiv_midnight(p_day date) returns timestamptz
language sql immutable parallel safe
return p_day::timestamp at time zone 'Europe/Kyiv';

create function private.add_kyiv_months(p_at timestamptz, p_month_count int) returns timestamptz
language sql immutable
return (p_at at time zone 'Europe/Kyiv' + p_month_count * interval '1 month')
  at time zone 'Europe/Kyiv';

create function private.forbid_rewrite() returns trigger
language plpgsql set search_path = '' as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create function private.uuids(p_list jsonb) returns uuid[]
language sql immutable set search_path = '' as $$
  select array(select jsonb_array_elements_text(p_list)::uuid)
$$;

-- The keys of p_values that also stand in p_shape.
create function private.pick(p_values jsonb, p_shape jsonb) returns jsonb
language sql immutable set search_path = '' as $$
  select coalesce(jsonb_object_agg(key, p_values -> key), '{}') from jsonb_object_keys(p_shape) key
$$;

-- The entries of p_wanted that differ from p_current, where a missing key stands for p_missing.
create function private.differing(p_wanted jsonb, p_current jsonb, p_missing jsonb default 'null')
returns jsonb language sql immutable set search_path = '' as $$
  select coalesce(jsonb_object_agg(key, value), '{}')
  from jsonb_each(p_wanted)
  where value <> coalesce(p_current -> key, p_missing)
$$;

grant execute on function
  private.refuse, private.kyiv_day, private.kyiv_month, private.kyiv_midnight, private.uuids
to authenticated;
