-- Hands out mail that is due, and hides it from other ticks for longer than a function can live.
-- Companies take turns, those with least waiting first, so that no backlog holds up the rest.
create function public.lease_mail(p_limit int) returns jsonb
language sql security definer set search_path = '' as $$
  with queue as (
    select o.notification_id,
      row_number() over (company order by o.notification_id) as turn,
      count(*) over company as backlog
    from private.outbox o join public.notifications n on n.id = o.notification_id
    where o.due_at <= now()
    window company as (partition by n.company_id)
  ), taken as (
    select n.id, n.kind, n.details, n.path, c.email, c.language,
      c.revoked_at is null and m.category is null as wanted
    from queue q
    join private.outbox o using (notification_id)
    join public.notifications n on n.id = o.notification_id
    join public.coordinators c on c.id = n.coordinator_id
    left join public.muted_categories m on m.coordinator_id = c.id and m.category = n.category
    -- Checked again under the lock, since another tick may just have leased the row.
    where o.due_at <= now()
    order by q.turn, q.backlog, o.due_at
    limit p_limit for update of o skip locked
  ), dropped as (
    delete from private.outbox where notification_id in (select id from taken where not wanted)
  ), leased as (
    update private.outbox set attempts = attempts + 1, due_at = now() + interval '10 minutes'
    where notification_id in (select id from taken where wanted)
  )
  select jsonb_build_object(
    'more', count(*) = p_limit,
    'mails', coalesce(jsonb_agg(jsonb_build_object(
      'id', id, 'email', email, 'language', language, 'path', path,
      'notice', jsonb_build_object('kind', kind, 'details', details)
    )) filter (where wanted), '[]')
  )
  from taken
$$;

-- Ends a lease. After a failure the wait doubles from a minute up to six hours, and the fifteenth
-- attempt, a day and a half on, is the last.
create function public.finish_mail(p_id bigint, p_error text default null) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if p_error is null then
    delete from private.outbox where notification_id = p_id;
  else
    update private.outbox set
      last_error = p_error,
      due_at = case when attempts < 15 then
        now() + least(2 ^ (attempts - 1) * interval '1 minute', interval '6 hours')
      end
    where notification_id = p_id;
  end if;
end $$;
