create type public.golden_category as enum ('silver', 'gold', 'platinum');

create table public.golden_numbers (
  msisdn text primary key check (msisdn ~ '^\+[1-9]\d{6,14}$'),
  category public.golden_category not null,
  one_time_fee bigint not null check (one_time_fee >= 0),
  -- False once it is sold or withdrawn.
  available boolean not null default true,
  line_id uuid unique references public.lines,
  -- Infinity from confirmation until the operator answers.
  reserved_until timestamptz,
  check ((line_id is null) = (reserved_until is null))
);

-- A row may name another company's line, so clients read only through the functions below.
alter table public.golden_numbers enable row level security;

-- Before the statement, so that the topic is also the lock on which writers queue for any row.
create trigger touch_golden before insert or update on public.golden_numbers
for each statement execute function private.touch_shared_topic('golden');

-- A feed can give a number to a line at any time, without withdrawing it here.
create view private.golden_for_sale as
select * from public.golden_numbers g
where available
  and not exists (select from public.lines l where l.msisdn = g.msisdn and l.closed_at is null);

create function public.feed_golden_numbers(p_rows jsonb) returns jsonb
language sql security definer set search_path = '' as $$
  with written as (
    insert into public.golden_numbers as g (msisdn, category, one_time_fee, available)
    select merged.msisdn, merged.category, merged.one_time_fee, coalesce(merged.available, true)
    from private.fed_rows(p_rows) r
    left join public.golden_numbers stored on stored.msisdn = r.fields ->> 'msisdn'
    cross join jsonb_populate_record(stored, r.fields) merged
    where merged is distinct from stored
    on conflict (msisdn) do update set
      category = excluded.category, one_time_fee = excluded.one_time_fee,
      available = excluded.available
    returning 1
  )
  select jsonb_build_object('changed', count(*)) from written
$$;

-- LIKE patterns for a number's digits. `*77` ends with 77, and `77*` starts with it, before or
-- after the country and network codes. Any other pattern may stand anywhere.
create function private.digit_patterns(p_pattern text) returns text[]
language sql immutable set search_path = '' as $$
  select case
    when p_pattern ~ '^\*.*[^*]$' then array[digits]
    when p_pattern ~ '^[^*].*\*$' then
      array[digits, '38' || digits, '380' || digits, '380__' || digits]
    else array['%' || digits || '%']
  end
  from translate(p_pattern, '?*', '_%') digits
$$;

create function public.golden_catalogue(
  p_category public.golden_category default null, p_pattern text default '',
  p_cursor jsonb default null
) returns jsonb language plpgsql stable security definer set search_path = '' as $$
declare
  page_size constant int := 24;
  v_rows jsonb[];
begin
  perform private.require_company();
  if p_pattern !~ '^[0-9?*]{0,20}$' then perform private.refuse(422, 'invalid_digit_pattern'); end if;
  v_rows := array(
    select jsonb_build_object('msisdn', msisdn, 'category', category, 'oneTimeFee', one_time_fee)
    from private.golden_for_sale
    where (reserved_until > now()) is not true
      and category = coalesce(p_category, category)
      and ltrim(msisdn, '+') like any (private.digit_patterns(p_pattern))
      and msisdn > coalesce(p_cursor ->> 'msisdn', '')
    order by msisdn
    limit page_size + 1
  );
  return jsonb_build_object(
    'rows', v_rows[:page_size],
    'next', case when cardinality(v_rows) > page_size then v_rows[page_size] end
  );
end $$;

-- A line's hold and its latest change of number. Either stays for an hour after it ends, so that
-- whoever comes back learns what became of it.
create function public.golden_of_line(p_line_id uuid) returns jsonb
language plpgsql stable security definer set search_path = '' as $$
declare
  v_since timestamptz := now() - interval '1 hour';
begin
  perform private.require_open_line(private.require_company(), p_line_id);
  return jsonb_build_object(
    'hold', (
      select jsonb_build_object(
        'msisdn', msisdn, 'category', category, 'oneTimeFee', one_time_fee,
        'reservedUntil', reserved_until
      )
      from private.golden_for_sale
      where line_id = p_line_id and isfinite(reserved_until) and reserved_until > v_since
    ),
    'order', (
      select jsonb_build_object(
        'id', id, 'state', state, 'error', error, 'msisdn', payload -> 'msisdn',
        'oldMsisdn', before -> 'msisdn', 'oneTimeFee', one_time_fee
      )
      from public.operations
      where line_id = p_line_id and type = 'golden' and coalesce(settled_at, now()) > v_since
      order by position desc limit 1
    )
  );
end $$;

grant execute on function public.golden_catalogue, public.golden_of_line to authenticated;

create function public.reserve_golden(p_coordinator_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_company uuid := private.company_of(p_coordinator_id);
  v_result jsonb := private.recall(p_coordinator_id, p_key, p_request);
  v_line uuid := p_request ->> 'lineId';
  v_msisdn text := p_request ->> 'msisdn';
  v_until timestamptz;
  -- Holding is free, so with no limit one company could take the whole catalogue off sale.
  max_holds constant int := 5;
begin
  if v_result is not null then return v_result; end if;
  perform private.next_revision(v_company);
  perform private.require_line_for_change(v_company, v_line, 'golden');
  if max_holds <= (
    select count(*) from private.golden_for_sale g join public.lines l on l.id = g.line_id
    where l.company_id = v_company and l.id <> v_line
      and g.reserved_until > now() and isfinite(g.reserved_until)
  ) then
    perform private.refuse(409, 'too_many_holds', jsonb_build_object('limit', max_holds));
  end if;

  update public.golden_numbers set line_id = null, reserved_until = null
  where line_id = v_line and msisdn <> v_msisdn;

  -- Asking again for a number that is still held does not lengthen the hold.
  update private.golden_for_sale set
    line_id = v_line,
    reserved_until = case
      when reserved_until > now() then reserved_until else now() + interval '15 minutes'
    end
  where msisdn = v_msisdn and (line_id = v_line or (reserved_until > now()) is not true)
  returning reserved_until into v_until;
  if not found then perform private.refuse(409, 'golden_taken'); end if;

  return private.remember(
    p_coordinator_id, p_key, p_request, jsonb_build_object('reservedUntil', v_until)
  );
end $$;

create function public.release_golden(p_coordinator_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_company uuid := private.company_of(p_coordinator_id);
  v_result jsonb := private.recall(p_coordinator_id, p_key, p_request);
  v_line uuid := p_request ->> 'lineId';
begin
  if v_result is not null then return v_result; end if;
  perform private.next_revision(v_company);
  perform private.require_open_line(v_company, v_line);
  update public.golden_numbers set line_id = null, reserved_until = null
  where msisdn = p_request ->> 'msisdn' and line_id = v_line and isfinite(reserved_until);
  return private.remember(
    p_coordinator_id, p_key, p_request, jsonb_build_object('released', found)
  );
end $$;

create function public.confirm_golden(p_coordinator_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_company uuid := private.company_of(p_coordinator_id);
  v_result jsonb := private.recall(p_coordinator_id, p_key, p_request);
  v_msisdn text := p_request ->> 'msisdn';
  v_revision bigint;
  v_fee bigint;
  line public.lines;
begin
  if v_result is not null then return v_result; end if;
  v_revision := private.next_revision(v_company);
  line := private.require_line_for_change(v_company, (p_request ->> 'lineId')::uuid, 'golden');

  update private.golden_for_sale set reserved_until = 'infinity'
  where msisdn = v_msisdn and line_id = line.id and reserved_until > now()
  returning one_time_fee into v_fee;
  if not found then perform private.refuse(409, 'golden_not_reserved'); end if;
  if exists (select from public.forwardings where line_id = line.id and target = v_msisdn)
    or exists (
      select from public.operations o
      where o.line_id = line.id and o.state = 'pending'
        and jsonb_path_query_array(o.payload, '$.forwarding.*.target') ? v_msisdn
    )
  then
    perform private.refuse(409, 'forward_to_self');
  end if;

  v_result := private.open_operations(
    p_coordinator_id, v_revision, jsonb_build_object('type', 'golden', 'msisdn', v_msisdn),
    array[row(
      line.id, null, jsonb_build_object('msisdn', v_msisdn),
      jsonb_build_object('msisdn', line.msisdn), 0, v_fee
    )::private.planned_change],
    p_request -> 'shownPrice'
  );
  return private.remember(p_coordinator_id, p_key, p_request, v_result);
end $$;

-- A completed change sells its number, and a failed one frees it.
create function private.settle_golden() returns trigger
language plpgsql set search_path = '' as $$
declare
  v_clashes uuid[];
begin
  if not exists (select from settled where type = 'golden') then return null; end if;

  -- The operator has now put one number on two lines, and only it knows which is out of date.
  v_clashes := array(
    select o.id from settled o
    join public.lines own on own.id = o.line_id and own.closed_at is null
    join public.lines other on other.msisdn = o.payload ->> 'msisdn' and other.closed_at is null
    where o.type = 'golden' and o.state = 'done' and other.id <> own.id
  );
  if cardinality(v_clashes) > 0 then
    perform private.refuse(409, 'golden_on_other_line', jsonb_build_object('ids', v_clashes));
  end if;

  update public.golden_numbers g
  set line_id = null, reserved_until = null, available = g.available and o.state = 'failed'
  from settled o
  where o.type = 'golden' and o.state <> 'pending' and g.line_id = o.line_id;
  return null;
end $$;

create trigger settle_golden after update on public.operations
referencing new table as settled
for each statement execute function private.settle_golden();
