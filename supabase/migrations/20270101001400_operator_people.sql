create view private.people as
select id, user_id, email, revoked_at, company_id, 'coordinator' as kind from public.coordinators
union all
select id, user_id, email, revoked_at, null, 'staff' from public.staff;

create function public.is_registered(p_email text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from private.people where email = lower(p_email) and revoked_at is null)
$$;

-- Called first without a user, to check the request and learn whether an Auth user is needed, and
-- then with the new user's id.
create function public.register_person(p_person jsonb, p_user_id uuid default null) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_email text := p_person ->> 'email';
  v_company uuid := (select id from public.companies where ref = p_person ->> 'companyRef');
  known private.people;
  v_user uuid;
  v_id uuid;
begin
  if p_person ->> 'role' = 'coordinator' and v_company is null then
    perform private.refuse(404, 'unknown_company');
  end if;
  perform pg_advisory_xact_lock(hashtextextended(v_email, 0));
  select * into known from private.people where email = v_email and revoked_at is null;
  if found and known.company_id is distinct from v_company then
    perform private.refuse(409, 'email_in_use');
  end if;

  v_user := coalesce(known.user_id, p_user_id);
  if v_user is null then
    return jsonb_build_object(
      'id', null, 'strayUserId', (select id from auth.users where lower(email) = v_email limit 1)
    );
  elsif v_company is null then
    insert into public.staff (user_id, email, full_name, role)
    values (v_user, v_email, p_person ->> 'fullName', (p_person ->> 'role')::public.staff_role)
    on conflict (email) where revoked_at is null do update
    set user_id = excluded.user_id, full_name = excluded.full_name, role = excluded.role
    returning id into v_id;
  else
    insert into public.coordinators (user_id, company_id, email, full_name, language)
    values (
      v_user, v_company, v_email, p_person ->> 'fullName',
      coalesce(p_person ->> 'language', 'uk')::public.app_language
    )
    on conflict (email) where revoked_at is null do update
    set user_id = excluded.user_id, full_name = excluded.full_name
    returning id into v_id;
  end if;
  return jsonb_build_object('id', v_id, 'strayUserId', null);
exception when foreign_key_violation then
  -- A rival request has taken the new user for a stray and deleted it.
  perform private.refuse(409, 'registration_in_progress');
end $$;

-- Access ends with this call. It names the Auth users still to delete, so a retry finishes the job.
create function public.revoke_person(p_email text, p_kind text) returns jsonb
language plpgsql security definer set search_path = '' as $$
begin
  if not exists (select from private.people where email = p_email and kind = p_kind) then
    perform private.refuse(404, 'unknown_person');
  end if;
  if p_kind = 'coordinator' then
    perform private.lock_companies(array(
      select company_id from public.coordinators where email = p_email and revoked_at is null
    ));
    update public.coordinators set revoked_at = now() where email = p_email and revoked_at is null;
  else
    update public.staff set revoked_at = now() where email = p_email and revoked_at is null;
  end if;
  return jsonb_build_object('revoked', found, 'userIds', array(
    select user_id from private.people
    where email = p_email and revoked_at is not null and user_id is not null
  ));
end $$;

-- Coordinators see their manager's name, and must not keep one who has left or changed role.
create function private.update_managed_companies() returns trigger
language plpgsql set search_path = '' as $$
declare
  v_companies uuid[] := array(
    select id from public.companies where manager_id = new.id order by ref for no key update
  );
begin
  if new.revoked_at is not null or new.role <> 'manager' then
    update public.companies set manager_id = null where id = any (v_companies);
  end if;
  perform private.next_revision(id, 'company') from unnest(v_companies) id;
  return null;
end $$;

create trigger update_companies after update on public.staff
for each row when (
  (old.full_name, old.role, old.revoked_at) is distinct from (new.full_name, new.role, new.revoked_at)
)
execute function private.update_managed_companies();
