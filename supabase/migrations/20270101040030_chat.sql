create type public.message_author as enum ('coordinator', 'operator');

-- A company's one conversation with support. It begins with its first message.
create table public.threads (
  company_id uuid primary key references public.companies,
  last_position int not null,
  -- When the oldest message that has had no answer was sent.
  waiting_since timestamptz
);

create table public.messages (
  -- The idempotency key that the sender's device made.
  id uuid primary key,
  company_id uuid not null references public.threads,
  -- Counts from 1 in each thread, with no gaps, so a reader can tell what it has missed.
  position int not null,
  coordinator_id uuid references public.coordinators,
  staff_id uuid references public.staff,
  author public.message_author not null generated always as (
    case when staff_id is null then 'coordinator' else 'operator'::public.message_author end
  ) stored,
  text text not null,
  -- An Attachment in @domain.
  image jsonb,
  at timestamptz not null,
  unique (company_id, position),
  check (num_nonnulls(coordinator_id, staff_id) = 1),
  check (text <> '' or image is not null)
);
create index messages_image_idx on public.messages ((image ->> 'path')) where image is not null;

create table public.chat_reads (
  coordinator_id uuid primary key references public.coordinators,
  position int not null
);

-- A coordinator's own company, a manager's assigned ones, and every one for support.
create function private.my_chat_company_ids() returns setof uuid
language sql stable security definer set search_path = '' as $$
  select id from private.my_company_id() id where id is not null
  union all
  select private.my_managed_company_ids()
  union all
  select id from public.companies where (select (private.my_staff()).role) = 'support'
$$;
grant execute on function private.my_chat_company_ids to authenticated;

alter table public.threads enable row level security;
alter table public.messages enable row level security;
alter table public.chat_reads enable row level security;

create policy "own or served" on public.threads for select to authenticated
using (company_id in (select private.my_chat_company_ids()));
create policy "own or served" on public.messages for select to authenticated
using (company_id in (select private.my_chat_company_ids()));
create policy "own" on public.chat_reads for select to authenticated
using (coordinator_id = (select (private.my_coordinator()).id));

grant select on public.threads, public.messages, public.chat_reads to authenticated;

create function private.require_chat(p_company_id uuid) returns void
language plpgsql stable set search_path = '' as $$
begin
  if private.my_company_id() is null then perform private.require_staff(); end if;
  if not exists (select from private.my_chat_company_ids() id where id = p_company_id) then
    perform private.refuse(404, 'not_found');
  end if;
end $$;

-- The newest messages between two positions, oldest first. Of the operator's staff, a company
-- learns only its own manager's name.
create function public.read_thread(
  p_company_id uuid, p_after int default 0, p_before int default 2147483647
) returns jsonb language plpgsql stable security definer set search_path = '' as $$
declare
  me public.coordinators := private.my_coordinator();
begin
  perform private.require_chat(p_company_id);
  return (
    select jsonb_build_object(
      'companyName', company.name,
      'taxCode', company.tax_code,
      'waitingSince', (select waiting_since from public.threads where company_id = company.id),
      'unread', (
        select count(*) from public.messages m
        where me.id is not null and m.company_id = company.id and m.author = 'operator'
          and m.position > coalesce(
            (select position from public.chat_reads where coordinator_id = me.id), 0
          )
      ),
      'rows', (
        select coalesce(jsonb_agg(jsonb_build_object(
          'id', m.id, 'position', m.position, 'author', m.author,
          'authorId', coalesce(m.coordinator_id, m.staff_id),
          'authorName', coalesce(c.full_name, s.full_name),
          'text', m.text, 'image', m.image, 'at', m.at
        ) order by m.position), '[]')
        from (
          select * from public.messages
          where company_id = company.id and position > p_after and position < p_before
          order by position desc limit 40
        ) m
        left join public.coordinators c on c.id = m.coordinator_id
        left join public.staff s
          on s.id = m.staff_id and (me.id is null or s.id = company.manager_id)
      )
    )
    from public.companies company where company.id = p_company_id
  );
end $$;

-- The message is its own record of the key, since one may wait on a device for any length of time.
create function public.send_message(p_sender_id uuid, p_key uuid, p_request jsonb) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_company uuid := p_request ->> 'companyId';
  v_text text := p_request ->> 'text';
  v_image jsonb := nullif(p_request -> 'image', 'null');
  v_coordinator uuid := (
    select id from public.coordinators
    where id = p_sender_id and revoked_at is null and company_id = v_company
  );
  v_staff uuid := (
    select s.id from public.staff s join public.companies c on c.id = v_company
    where s.id = p_sender_id and s.revoked_at is null and (s.role = 'support' or c.manager_id = s.id)
  );
  earlier public.messages;
  v_at timestamptz;
  v_position int;
begin
  if coalesce(v_coordinator, v_staff) is null
    or split_part(v_image ->> 'path', '/', 1) <> v_company::text
  then
    perform private.refuse(404, 'not_found');
  end if;
  perform private.next_revision(v_company, 'chat');

  select * into earlier from public.messages where id = p_key;
  if found then
    if (earlier.company_id, earlier.coordinator_id, earlier.staff_id, earlier.text, earlier.image)
      is distinct from (v_company, v_coordinator, v_staff, v_text, v_image)
    then
      perform private.refuse(409, 'key_reused');
    end if;
    return jsonb_build_object('position', earlier.position);
  end if;

  -- Read under the lock, so that times run in the order of positions.
  v_at := clock_timestamp();
  insert into public.threads as t values (v_company, 1, case when v_staff is null then v_at end)
  on conflict (company_id) do update set
    last_position = t.last_position + 1,
    waiting_since = case when v_staff is null then coalesce(t.waiting_since, v_at) end
  returning last_position into v_position;

  insert into public.messages (id, company_id, position, coordinator_id, staff_id, text, image, at)
  values (p_key, v_company, v_position, v_coordinator, v_staff, v_text, v_image, v_at);

  if v_staff is not null then
    -- The latest reply stands for all that are unread.
    perform private.withdraw_chat_notices(v_company);
    perform private.notify(
      v_company, 'chat', 'chatReply', jsonb_build_object('text', v_text), '/chat'
    );
  end if;
  return jsonb_build_object('position', v_position);
end $$;

-- Their mail goes with them, if it has not been sent yet.
create function private.withdraw_chat_notices(p_company_id uuid, p_coordinator_id uuid default null)
returns void language plpgsql set search_path = '' as $$
begin
  perform private.next_revision(p_company_id, 'notifications');
  delete from public.notifications n using public.coordinators c
  where c.company_id = p_company_id and c.id = coalesce(p_coordinator_id, c.id)
    and n.coordinator_id = c.id and n.kind = 'chatReply' and n.read_at is null;
end $$;

create function public.mark_chat_read(p_position int) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me public.coordinators := private.require_coordinator();
begin
  perform private.next_revision(me.company_id, 'chat');
  insert into public.chat_reads as r
  select me.id, least(p_position, last_position) from public.threads
  where company_id = me.company_id
  on conflict (coordinator_id) do update set position = greatest(r.position, excluded.position);

  if not exists (
    select from public.messages
    where company_id = me.company_id and position > p_position and author = 'operator'
  ) then
    perform private.withdraw_chat_notices(me.company_id, me.id);
  end if;
end $$;

grant execute on function public.read_thread, public.mark_chat_read to authenticated;
