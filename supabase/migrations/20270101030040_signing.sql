-- The hash is keyed with a secret that the database does not hold, and covers the signer, the
-- document and the file's SHA-256 along with the code.
create table private.sign_codes (
  coordinator_id uuid not null references public.coordinators,
  document_id uuid not null references public.documents,
  code_hash text not null,
  expires_at timestamptz not null default now() + interval '5 minutes',
  resend_at timestamptz not null default now() + interval '1 minute',
  primary key (coordinator_id, document_id)
);

-- Wrong codes count for the coordinator, whatever the document or code.
create table private.sign_attempts (
  coordinator_id uuid primary key references public.coordinators,
  failures int not null,
  locked_until timestamptz
);

alter table private.sign_codes enable row level security;
alter table private.sign_attempts enable row level security;

-- Attempts are whole again once a lock has ended.
create function private.signing_state(p_coordinator_id uuid, p_document_id uuid) returns jsonb
language sql stable set search_path = '' as $$
  select jsonb_build_object(
    'attemptsLeft', 3 - coalesce(a.failures, 0), 'lockedUntil', a.locked_until,
    'codeExpiresAt', c.expires_at, 'resendAt', c.resend_at
  )
  from (select) one
  left join private.sign_attempts a
    on a.coordinator_id = p_coordinator_id and coalesce(a.locked_until > now(), true)
  left join private.sign_codes c
    on c.coordinator_id = p_coordinator_id and c.document_id = p_document_id and c.expires_at > now()
$$;

create function private.company_document(p_company_id uuid, p_document_id uuid)
returns public.documents language plpgsql stable set search_path = '' as $$
declare
  d public.documents;
begin
  select * into d from public.documents where id = p_document_id and company_id = p_company_id;
  if not found then perform private.refuse(404, 'not_found'); end if;
  if d.withdrawn_at is not null then perform private.refuse(404, 'document_withdrawn'); end if;
  return d;
end $$;

create function public.get_document(p_document_id uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select private.document_summary(d) || jsonb_build_object('signing', private.signing_state(me.id, d.id))
  from private.require_coordinator() me, private.company_document(me.company_id, p_document_id) d
$$;
grant execute on function public.get_document to authenticated;

create function public.document_for_signer(p_coordinator_id uuid, p_document_id uuid) returns jsonb
language sql stable security definer set search_path = '' as $$
  select private.document_summary(d)
  from private.company_document(private.company_of(p_coordinator_id), p_document_id) d
$$;

-- Refuses unless signing is open, and gives its state. The topic's lock makes attempts that arrive
-- together take turns.
create function private.begin_signing(p_coordinator_id uuid, p_document_id uuid) returns jsonb
language plpgsql set search_path = '' as $$
declare
  v_company uuid := private.company_of(p_coordinator_id);
  v_state public.document_state;
  v_signing jsonb;
begin
  perform private.next_revision(v_company, 'documents');
  v_state := private.state_of_document(private.company_document(v_company, p_document_id));
  if v_state <> 'pending' then perform private.refuse(409, 'document_' || v_state); end if;

  delete from private.sign_attempts where coordinator_id = p_coordinator_id and locked_until <= now();
  v_signing := private.signing_state(p_coordinator_id, p_document_id);
  if v_signing ->> 'lockedUntil' is not null then
    perform private.refuse(429, 'signing_locked', jsonb_build_object('retryAt', v_signing -> 'lockedUntil'));
  end if;
  return v_signing;
end $$;

-- False if the last code is under a minute old. It then stands, and nothing is to be mailed.
create function public.store_sign_code(p_coordinator_id uuid, p_document_id uuid, p_code_hash text)
returns boolean language plpgsql security definer set search_path = '' as $$
begin
  perform private.begin_signing(p_coordinator_id, p_document_id);
  insert into private.sign_codes as c values (p_coordinator_id, p_document_id, p_code_hash)
  on conflict (coordinator_id, document_id) do update
  set code_hash = excluded.code_hash, expires_at = excluded.expires_at, resend_at = excluded.resend_at
  where c.resend_at <= now();
  return found;
end $$;

-- For a code whose mail could not be sent.
create function public.withdraw_sign_code(p_coordinator_id uuid, p_document_id uuid, p_code_hash text)
returns void language plpgsql security definer set search_path = '' as $$
begin
  perform private.next_revision(private.company_of(p_coordinator_id), 'documents');
  delete from private.sign_codes
  where coordinator_id = p_coordinator_id and document_id = p_document_id and code_hash = p_code_hash;
end $$;

-- A wrong code is an outcome and not an error, since raising would roll the count back. It is
-- remembered like any result, so a retry after a lost reply costs no second attempt.
create function public.confirm_sign(p_coordinator_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_company uuid := private.company_of(p_coordinator_id);
  v_document uuid := p_request ->> 'documentId';
  v_result jsonb := private.recall(p_coordinator_id, p_key, p_request);
  v_signing jsonb;
  v_signed boolean;
begin
  if v_result is not null then return v_result; end if;
  v_signing := private.begin_signing(p_coordinator_id, v_document);
  if v_signing ->> 'codeExpiresAt' is null then perform private.refuse(409, 'sign_code_expired'); end if;

  delete from private.sign_codes
  where coordinator_id = p_coordinator_id and document_id = v_document
    and code_hash = p_request ->> 'codeHash';
  v_signed := found;

  if v_signed then
    update public.documents d
    set signed_by = c.id, signer_name = c.full_name, signer_email = c.email, signed_at = now()
    from public.coordinators c where d.id = v_document and c.id = p_coordinator_id;
    delete from private.sign_attempts where coordinator_id = p_coordinator_id;

    -- It no longer waits for any of the signer's colleagues either.
    perform private.next_revision(v_company, 'notifications');
    update public.notifications n set read_at = now() from public.coordinators c
    where c.company_id = v_company and n.coordinator_id = c.id and n.read_at is null
      and n.path = '/documents/' || v_document;
  else
    insert into private.sign_attempts as a values (p_coordinator_id, 1)
    on conflict (coordinator_id) do update set failures = a.failures + 1;
    if (v_signing -> 'attemptsLeft')::int = 1 then
      update private.sign_attempts set locked_until = now() + interval '10 minutes'
      where coordinator_id = p_coordinator_id;
      delete from private.sign_codes where coordinator_id = p_coordinator_id;
    end if;
  end if;

  return private.remember(
    p_coordinator_id, p_key, p_request,
    private.signing_state(p_coordinator_id, v_document) || jsonb_build_object('signed', v_signed)
  );
end $$;
