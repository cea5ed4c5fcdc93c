-- One notice for a batch, once its last operation is settled. It goes to whoever asked for the
-- change, or to their colleagues if they have been revoked since.
create function private.announce_batches() returns trigger
language plpgsql set search_path = '' as $$
declare
  batch record;
begin
  for batch in
    select b.id, b.company_id, b.kind, c.id as reader_id,
      outcome.done, outcome.failed, outcome.error,
      (
        select jsonb_build_object('msisdn', l.msisdn, 'label', l.label)
        from public.operations o join public.lines l on l.id = o.line_id
        where b.line_count = 1 and o.batch_id = b.id
      ) as line
    from updated b
    join earlier on earlier.id = b.id and earlier.settled_at is null
    left join public.coordinators c on c.id = b.coordinator_id and c.revoked_at is null
    cross join lateral (
      select count(*) filter (where state = 'done') as done,
        count(*) filter (where state = 'failed') as failed,
        case when min(error) = max(error) then min(error) end as error
      from public.operations where batch_id = b.id
    ) outcome
    where b.settled_at is not null
    order by b.company_id, b.created_at
  loop
    perform private.notify(
      batch.company_id, 'changes', 'changeSettled',
      jsonb_build_object(
        'type', batch.kind, 'done', batch.done, 'failed', batch.failed, 'error', batch.error,
        'line', batch.line
      ),
      '/activity/' || batch.id, batch.reader_id
    );
  end loop;
  return null;
end $$;

create trigger announce after update on public.batches
referencing old table as earlier new table as updated
for each statement execute function private.announce_batches();

-- Sums up the limits crossed from one event on. A line that crossed twice counts once.
create function private.limit_notice(
  p_company_id uuid, p_first_event_id bigint, out details jsonb, out path text
) language sql stable set search_path = '' as $$
  with crossed as (
    select distinct on (line_id) line_id, kind, after from public.events
    where id >= p_first_event_id and company_id = p_company_id
      and kind in ('limitNear', 'limitReached')
    order by line_id, id desc
  ), totals as (
    select count(*) filter (where kind = 'limitReached') as reached,
      count(*) filter (where kind = 'limitNear') as near
    from crossed
  )
  select
    jsonb_build_object(
      'firstEventId', p_first_event_id, 'reached', reached, 'near', near,
      'line', sole.after || jsonb_build_object('msisdn', l.msisdn, 'label', l.label)
    ),
    case
      when l.id is not null then '/numbers/' || l.id
      when reached > 0 then '/numbers?flag=overLimit'
      else '/numbers?sort=-spend'
    end
  from totals
  left join crossed sole on reached + near = 1
  left join public.lines l on l.id = sole.line_id
$$;

-- A large feed arrives as many calls, so crossings join a notice that is neither read nor mailed.
create function private.announce_limits(p_company_id uuid, p_first_event_id bigint) returns void
language plpgsql set search_path = '' as $$
declare
  v_reader uuid;
begin
  perform private.next_revision(p_company_id, 'notifications');
  for v_reader in
    select id from public.coordinators where company_id = p_company_id and revoked_at is null
  loop
    update public.notifications fresh set (details, path) = (
      select * from private.limit_notice(p_company_id, (fresh.details -> 'firstEventId')::bigint)
    )
    where fresh.id = (
      select n.id from public.notifications n join private.outbox o on o.notification_id = n.id
      where n.coordinator_id = v_reader and n.kind = 'limitsCrossed' and n.read_at is null
        and o.attempts = 0
      order by n.id desc limit 1 for update of o skip locked
    );
    if not found then
      perform private.notify(p_company_id, 'limits', 'limitsCrossed', details, path, v_reader)
      from private.limit_notice(p_company_id, p_first_event_id);
    end if;
  end loop;
end $$;

create function private.announce_crossings() returns trigger
language plpgsql set search_path = '' as $$
declare
  crossing record;
begin
  for crossing in
    select company_id, min(id) filter (where kind <> 'lowBalance') as first_limit_id
    from added where kind in ('limitNear', 'limitReached', 'lowBalance')
    group by company_id order by company_id
  loop
    if crossing.first_limit_id is not null then
      perform private.announce_limits(crossing.company_id, crossing.first_limit_id);
    end if;
    perform private.notify(
      e.company_id, 'limits', 'lowBalance',
      e.after || jsonb_build_object('accountNumber', a.account_number), '/accounts/' || a.id
    )
    from added e join public.accounts a on a.id = e.account_id
    where e.kind = 'lowBalance' and e.company_id = crossing.company_id;
  end loop;
  return null;
end $$;

create trigger announce after insert on public.events referencing new table as added
for each statement execute function private.announce_crossings();
