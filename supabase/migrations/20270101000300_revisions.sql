-- One counter for each company and topic. Taking the next value locks the row until commit, so
-- revisions commit in order: a reader that has seen N has seen everything up to N, which a
-- timestamp cannot promise.
create table private.revisions (
  company_id uuid not null references public.companies,
  topic text not null,
  revision bigint not null,
  primary key (company_id, topic)
);

-- Topics that all companies share, such as the catalogue.
create table private.shared_revisions (
  topic text primary key,
  revision bigint not null
);

alter table private.revisions enable row level security;
alter table private.shared_revisions enable row level security;

-- The topic 'lines' covers lines, accounts, the ledger, operations and events, and is the company's
-- write lock. Take it before any other lock; take several companies' in order of id.
create function private.next_revision(p_company_id uuid, p_topic text default 'lines')
returns bigint language sql set search_path = '' as $$
  insert into private.revisions as r values (p_company_id, p_topic, 1)
  on conflict (company_id, topic) do update set revision = r.revision + 1
  returning revision
$$;

create function private.lock_companies(p_company_ids uuid[]) returns void
language plpgsql set search_path = '' as $$
declare
  v_company uuid;
begin
  for v_company in select distinct id from unnest(p_company_ids) id order by id loop
    perform private.next_revision(v_company);
  end loop;
end $$;

-- Inside a write, after lock_companies, this holds the revision to stamp changed rows with.
create view private.line_revisions as
select company_id, revision from private.revisions where topic = 'lines';

-- A row trigger for a table with company_id. Its argument is the topic.
create function private.touch_topic() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.next_revision(coalesce(new.company_id, old.company_id), tg_argv[0]);
  return null;
end $$;

create function private.touch_shared_topic() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.shared_revisions as r values (tg_argv[0], 1)
  on conflict (topic) do update set revision = r.revision + 1;
  return null;
end $$;

create trigger touch_catalogue after insert or update on public.tariffs
for each row execute function private.touch_shared_topic('catalogue');
create trigger touch_catalogue after insert or update on public.services
for each row execute function private.touch_shared_topic('catalogue');

create function private.my_revisions() returns jsonb
language sql stable security definer set search_path = '' as $$
  select coalesce(jsonb_object_agg(topic, revision), '{}')
  from (
    select topic, revision from private.revisions where company_id = (select private.my_company_id())
    union all
    select topic, revision from private.shared_revisions
  ) topics
$$;

-- The one thing that an idle app polls: it reloads only what reads a topic that has moved.
create function public.pulse() returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  if private.my_company_id() is null then perform private.require_staff(); end if;
  return jsonb_build_object('now', now(), 'topics', private.my_revisions());
end $$;

grant execute on function private.my_revisions, public.pulse to authenticated;
