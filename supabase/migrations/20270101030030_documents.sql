create type public.document_state as enum ('pending', 'signed', 'expired', 'withdrawn');

create table public.documents (
  id uuid primary key default gen_random_uuid(),
  -- Lists are ordered and paged by it.
  position bigint not null generated always as identity,
  company_id uuid not null references public.companies,
  title text not null,
  file_name text not null,
  file_size int not null check (file_size > 0),
  sha256 text not null check (sha256 ~ '^[0-9a-f]{64}$'),
  -- A file is stored under its own hash, so other contents can only be another file.
  file_path text not null generated always as (company_id::text || '/' || sha256 || '.pdf') stored,
  issued_by uuid not null references public.staff,
  issued_at timestamptz not null default now(),
  -- The last Kyiv day on which it can be signed.
  sign_by date not null,
  signed_by uuid references public.coordinators,
  -- The signer as they were at the time.
  signer_name text,
  signer_email text,
  signed_at timestamptz,
  withdrawn_at timestamptz,
  check (num_nonnulls(signed_by, signer_name, signer_email, signed_at) in (0, 4)),
  check (signed_at is null or withdrawn_at is null)
);
create index documents_list_idx on public.documents (company_id, position desc);
create index documents_file_idx on public.documents (file_path);

create trigger signed_is_final before update or delete on public.documents
for each row when (old.signed_at is not null) execute function private.forbid_rewrite();

alter table public.documents enable row level security;
-- A withdrawn file may have been meant for someone else, so only the manager still sees it.
create policy "of a visible company" on public.documents for select to authenticated
using (
  company_id in (select id from public.companies)
  and (withdrawn_at is null or company_id in (select private.my_managed_company_ids()))
);
grant select on public.documents to authenticated;

-- Only issueDocument writes here. A client that could upload could also get an upload link first,
-- and use it to swap the file later.
insert into storage.buckets (id, name, public, allowed_mime_types)
values ('documents', 'documents', false, array['application/pdf']);

create policy "files of visible documents" on storage.objects for select to authenticated
using (
  bucket_id = 'documents' and exists (select from public.documents d where d.file_path = objects.name)
);

create function private.state_of_document(d public.documents) returns public.document_state
language sql stable
return case
  when d.signed_at is not null then 'signed'::public.document_state
  when d.withdrawn_at is not null then 'withdrawn'
  when d.sign_by < private.kyiv_day(now()) then 'expired'
  else 'pending'
end;

create function private.document_summary(d public.documents) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'id', d.id, 'title', d.title, 'state', private.state_of_document(d), 'companyName', c.name,
    'issuedAt', d.issued_at, 'signBy', d.sign_by, 'sha256', d.sha256,
    'file', jsonb_build_object(
      'path', d.file_path, 'name', d.file_name, 'size', d.file_size, 'mimeType', 'application/pdf'
    ),
    'signature', case when d.signed_at is not null then
      jsonb_build_object('name', d.signer_name, 'email', d.signer_email, 'at', d.signed_at)
    end
  )
  from public.companies c where c.id = d.company_id
$$;

-- An empty filter lets everything through.
create function public.list_documents(
  p_states public.document_state[] default '{}', p_company_ids uuid[] default '{}',
  p_cursor bigint default null
) returns jsonb language plpgsql stable set search_path = '' as $$
declare
  page_size constant int := 30;
  v_companies uuid[] := private.require_visible_companies();
  v_found public.documents[] := array(
    select d from public.documents d
    where d.company_id = any (v_companies)
      and (p_states = '{}' or private.state_of_document(d) = any (p_states))
      and (p_company_ids = '{}' or d.company_id = any (p_company_ids))
      and (p_cursor is null or d.position <= p_cursor)
    order by d.position desc limit page_size + 1
  );
begin
  return jsonb_build_object(
    'rows', array(select private.document_summary(d) from unnest(v_found[:page_size]) d),
    'next', (v_found[page_size + 1]).position
  );
end $$;

grant execute on function private.state_of_document, private.document_summary, public.list_documents
to authenticated;

create function public.issue_document(p_manager_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_company uuid := p_request ->> 'companyId';
  v_sign_by date := p_request ->> 'signBy';
  v_result jsonb := private.recall(p_manager_id, p_key, p_request);
  v_id uuid;
begin
  if v_result is not null then return v_result; end if;
  perform private.require_managed(p_manager_id, v_company);
  if v_sign_by < private.kyiv_day(now()) then perform private.refuse(422, 'sign_by_passed'); end if;
  perform private.next_revision(v_company, 'documents');

  insert into public.documents (company_id, issued_by, sign_by, title, sha256, file_name, file_size)
  values (
    v_company, p_manager_id, v_sign_by, p_request ->> 'title', p_request ->> 'sha256',
    p_request #>> '{file,name}', (p_request #>> '{file,size}')::int
  )
  returning id into v_id;

  perform private.notify(
    v_company, 'documents', 'documentToSign', jsonb_build_object('title', p_request ->> 'title'),
    '/documents/' || v_id
  );
  return private.remember(p_manager_id, p_key, p_request, jsonb_build_object('id', v_id));
end $$;

-- Takes back an unsigned document, with its notices and their mail if that has not gone yet. The
-- topic's lock is the one that signing takes, so whichever comes first stands.
create function public.withdraw_document(p_document_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  me public.staff := private.require_staff('manager');
  v_company uuid := (select company_id from public.documents where id = p_document_id);
begin
  perform private.require_managed(me.id, v_company);
  perform private.next_revision(v_company, 'documents');
  update public.documents set withdrawn_at = coalesce(withdrawn_at, now())
  where id = p_document_id and signed_at is null;
  if not found then perform private.refuse(409, 'document_signed'); end if;

  perform private.next_revision(v_company, 'notifications');
  delete from public.notifications n using public.coordinators c
  where c.company_id = v_company and n.coordinator_id = c.id
    and n.path = '/documents/' || p_document_id;
end $$;
grant execute on function public.withdraw_document to authenticated;
