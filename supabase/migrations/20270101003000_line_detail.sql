-- Each change to a line once, with its present result: an operation's two events are one row here.
create view private.change_results with (security_invoker = true) as
select e.id, e.line_id, e.batch_id, e.coordinator_id, e.kind, e.at, e.before, e.after, o.error,
  coalesce(o.state, 'done') as state
from public.events e
left join public.operations o on o.id = e.operation_id
where (e.operation_id is null or e.result = 'requested')
  and e.kind = any (enum_range(null::public.operation_type)::text[] || '{notes,import,feed}');

grant select on private.change_results to authenticated;

create function private.require_open_line(p_company_id uuid, p_line_id uuid) returns public.lines
language plpgsql stable set search_path = '' as $$
declare
  line public.lines;
begin
  select * into line from public.lines
  where id = p_line_id and company_id = p_company_id and closed_at is null;
  if not found then perform private.refuse(404, 'not_found'); end if;
  return line;
end $$;

-- Leaves out an operation once later ones of the same type have set its kind of offer, or each of
-- its services or forwarding conditions.
--
-- The aggregate is one index lookup for each row. With stale statistics a join can be quadratic.
create view private.latest_operations with (security_invoker = true) as
select * from public.operations o
where not (
  select count(*) > 0 and array_agg(later_setting) @> array(
    select jsonb_object_keys(coalesce(o.payload -> 'services', o.payload -> 'forwarding'))
  )
  from public.operations later
  left join jsonb_object_keys(
    coalesce(later.payload -> 'services', later.payload -> 'forwarding')
  ) later_setting on true
  where later.line_id = o.line_id and later.position > o.position and later.type = o.type
    and later.payload #> '{offer,kind}' is not distinct from o.payload #> '{offer,kind}'
);

grant select on private.latest_operations to authenticated;

-- What Number detail shows beyond the synced line.
create function public.line_detail(p_line_id uuid) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  line public.lines := private.require_open_line(private.require_company(), p_line_id);
  v_month date := private.kyiv_month(now());
begin
  return jsonb_build_object(
    'charges', array(
      select jsonb_build_object('category', category, 'amount', sum(amount))
      from public.transactions
      where company_id = line.company_id and line_id = line.id and type = 'charge'
        and posted_at >= private.kyiv_midnight(v_month)
        and posted_at < private.kyiv_midnight((v_month + interval '1 month')::date)
      group by category having sum(amount) <> 0
      order by sum(amount) desc, category
    ),
    'months', array(
      select jsonb_build_object('month', first_day::date, 'amount', coalesce(m.amount, 0))
      from generate_series(v_month - interval '5 months', v_month, interval '1 month') first_day
      left join public.line_months m on m.line_id = line.id and m.month = first_day::date
      order by first_day
    ),
    -- An operation is listed until it is superseded, or a week after it was settled.
    'operations', array(
      select jsonb_build_object(
        'id', id, 'type', type, 'state', state, 'error', error, 'before', before, 'after', payload,
        'at', coalesce(settled_at, created_at)
      )
      from private.latest_operations
      where line_id = line.id and (settled_at is null or settled_at > now() - interval '7 days')
      order by position desc
    )
  );
end $$;

create function public.line_history(p_line_id uuid, p_cursor bigint default null) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  line public.lines := private.require_open_line(private.require_company(), p_line_id);
  page_size constant int := 20;
begin
  return (
    with ahead as (
      select * from private.change_results
      where line_id = line.id and (p_cursor is null or id <= p_cursor)
      order by id desc limit page_size + 1
    )
    select jsonb_build_object(
      'rows', array(
        select jsonb_build_object(
          'id', r.id, 'kind', r.kind, 'state', r.state, 'error', r.error, 'before', r.before,
          'after', r.after, 'at', r.at, 'author', c.full_name
        )
        from ahead r left join public.coordinators c on c.id = r.coordinator_id
        order by r.id desc limit page_size
      ),
      'next', (select id from ahead order by id desc offset page_size)
    )
  );
end $$;

grant execute on function private.require_open_line, public.line_detail, public.line_history
to authenticated;
