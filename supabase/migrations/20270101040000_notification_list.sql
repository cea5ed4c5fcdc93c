create function public.list_notifications(p_cursor bigint default null) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  me public.coordinators := private.require_coordinator();
  c_page constant int := 30;
begin
  return (
    select jsonb_build_object(
      'rows', coalesce(jsonb_agg(jsonb_build_object(
        'id', id, 'notice', jsonb_build_object('kind', kind, 'details', details),
        'category', category, 'path', path, 'at', created_at, 'unread', read_at is null
      ) order by id desc) filter (where place <= c_page), '[]'),
      'next', min(id) filter (where place > c_page)
    )
    from (
      select *, row_number() over (order by id desc) as place from public.notifications
      where coordinator_id = me.id and (p_cursor is null or id <= p_cursor)
      order by id desc limit c_page + 1
    ) page
  );
end $$;

create function public.count_unread_notifications() returns int
language plpgsql stable set search_path = '' as $$
declare
  me public.coordinators := private.require_coordinator();
begin
  return (
    select count(*) from public.notifications where coordinator_id = me.id and read_at is null
  );
end $$;

-- Takes a range of ids, so that "all" leaves unread what arrived after the list was shown.
create function public.mark_notifications_read(p_from bigint, p_through bigint) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me public.coordinators := private.require_coordinator();
begin
  perform private.next_revision(me.company_id, 'notifications');
  update public.notifications set read_at = now()
  where coordinator_id = me.id and read_at is null and id between p_from and p_through;
end $$;

create function public.list_muted_categories() returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  me public.coordinators := private.require_coordinator();
begin
  return to_jsonb(array(
    select category from public.muted_categories where coordinator_id = me.id order by category
  ));
end $$;

create function public.switch_category(p_category public.notification_category, p_on boolean)
returns void language plpgsql security definer set search_path = '' as $$
declare
  me public.coordinators := private.require_coordinator();
begin
  perform private.next_revision(me.company_id, 'notifications');
  if p_on then
    delete from public.muted_categories where coordinator_id = me.id and category = p_category;
  else
    insert into public.muted_categories values (me.id, p_category) on conflict do nothing;
  end if;
end $$;

grant execute on function
  public.list_notifications, public.count_unread_notifications, public.mark_notifications_read,
  public.list_muted_categories, public.switch_category
to authenticated;

create function public.forget_old_notifications() returns void
language sql security definer set search_path = '' as $$
  delete from public.notifications where id in (
    select id from public.notifications where created_at < now() - interval '90 days'
    limit 10000 for update skip locked
  )
$$;
