-- Staff writes come through an Edge Function too. Another manager's company does not exist for them.
create function private.require_managed(p_manager_id uuid, p_company_id uuid) returns void
language plpgsql stable set search_path = '' as $$
begin
  perform from public.companies c join public.staff s on s.id = c.manager_id
  where c.id = p_company_id and s.id = p_manager_id and s.role = 'manager' and s.revoked_at is null;
  if not found then perform private.refuse(404, 'not_found'); end if;
end $$;

-- Swaps the ids in a form's fields for what they name. The manager cannot read lines or accounts,
-- and the request has to make sense after a line is closed or renamed.
create function private.describe_request(p_company_id uuid, p_kind text, p_fields jsonb)
returns jsonb language plpgsql stable set search_path = '' as $$
declare
  v_line_ids uuid[] := private.uuids(p_fields -> 'lineIds');
  v_account_id uuid := p_fields ->> 'accountId';
  v_lines public.lines[] := array(
    select l from public.lines l
    where l.id = any (v_line_ids) and l.company_id = p_company_id and l.closed_at is null
    order by l.msisdn
  );
  v_account_number text := (
    select account_number from public.accounts where id = v_account_id and company_id = p_company_id
  );
  v_tariff jsonb := (
    select jsonb_build_object('en', name, 'uk', coalesce(name_uk, name))
    from public.tariffs where id = p_fields ->> 'tariffId' and allowed_for_corporate
  );
begin
  if not v_line_ids <@ array(select id from unnest(v_lines))
    or (v_account_id is not null and v_account_number is null)
    or (p_fields ? 'tariffId' and v_tariff is null)
  then
    perform private.refuse(404, 'not_found');
  end if;
  if p_kind = 'moveLine' and exists (select from unnest(v_lines) where account_id = v_account_id) then
    perform private.refuse(409, 'already_on_account');
  end if;

  return p_fields - array['lineIds', 'accountId', 'tariffId'] || jsonb_strip_nulls(jsonb_build_object(
    'accountNumber', v_account_number, 'tariffName', v_tariff,
    'lines', (select jsonb_agg(jsonb_build_object('msisdn', msisdn, 'label', label)) from unnest(v_lines))
  ));
end $$;

-- The caller holds the company's 'requests' topic. p_status is null if the status stays.
create function private.add_request_entry(
  r public.requests, p_coordinator_id uuid, p_manager_id uuid,
  p_status public.request_status, p_text text, p_attachments jsonb
) returns bigint language plpgsql set search_path = '' as $$
declare
  v_entry bigint;
begin
  perform from jsonb_array_elements(p_attachments) file
  where not starts_with(file ->> 'path', r.company_id || '/');
  if found then perform private.refuse(404, 'not_found'); end if;

  insert into public.request_entries (
    request_id, company_id, coordinator_id, manager_id, text, status, author_name
  )
  values (r.id, r.company_id, p_coordinator_id, p_manager_id, p_text, p_status, coalesce(
    (select full_name from public.coordinators where id = p_coordinator_id),
    (select full_name from public.staff where id = p_manager_id)
  ))
  returning id into v_entry;

  insert into public.request_files (entry_id, position, company_id, path, name, mime_type, size)
  select v_entry, place, r.company_id,
    file ->> 'path', file ->> 'name', file ->> 'mimeType', (file ->> 'size')::int
  from jsonb_array_elements(p_attachments) with ordinality files (file, place);

  update public.requests set last_entry_id = v_entry, status = coalesce(p_status, status)
  where id = r.id;
  return v_entry;
end $$;

create function public.file_request(p_coordinator_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_company uuid := private.company_of(p_coordinator_id);
  v_result jsonb := private.recall(p_coordinator_id, p_key, p_request);
  r public.requests;
begin
  if v_result is not null then return v_result; end if;
  perform private.next_revision(v_company, 'requests');

  insert into public.requests (company_id, type, kind, description, details)
  values (
    v_company, (p_request ->> 'type')::public.request_type, p_request ->> 'kind',
    p_request ->> 'description',
    private.describe_request(v_company, p_request ->> 'kind', p_request -> 'fields')
  )
  returning * into r;
  perform private.add_request_entry(
    r, p_coordinator_id, null, r.status, r.description, p_request -> 'attachments'
  );
  return private.remember(p_coordinator_id, p_key, p_request, jsonb_build_object('id', r.id));
end $$;

create function public.reply_to_request(p_coordinator_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_company uuid := private.company_of(p_coordinator_id);
  v_result jsonb := private.recall(p_coordinator_id, p_key, p_request);
  r public.requests;
begin
  if v_result is not null then return v_result; end if;
  perform private.next_revision(v_company, 'requests');

  select * into r from public.requests
  where id = (p_request ->> 'requestId')::uuid and company_id = v_company;
  if not found then perform private.refuse(404, 'not_found'); end if;
  if r.status in ('done', 'rejected') then perform private.refuse(409, 'request_closed'); end if;

  perform private.add_request_entry(
    r, p_coordinator_id, null,
    case r.status when 'needsInfo' then 'inProgress'::public.request_status end,
    p_request ->> 'text', p_request -> 'attachments'
  );
  return private.remember(p_coordinator_id, p_key, p_request, jsonb_build_object('id', r.id));
end $$;

-- The only way to set a status. A manager may reopen a request that they closed by mistake.
create function public.set_request_status(p_manager_id uuid, p_key uuid, p_request jsonb)
returns jsonb language plpgsql security definer set search_path = '' as $$
declare
  v_id uuid := p_request ->> 'requestId';
  v_company uuid := (select company_id from public.requests where id = v_id);
  v_status public.request_status := p_request ->> 'status';
  v_text text := p_request ->> 'text';
  v_result jsonb := private.recall(p_manager_id, p_key, p_request);
  v_entry bigint;
  r public.requests;
begin
  if v_result is not null then return v_result; end if;
  perform private.require_managed(p_manager_id, v_company);
  perform private.next_revision(v_company, 'requests');

  select * into r from public.requests where id = v_id;
  if v_status = r.status and v_text = '' and p_request -> 'attachments' = '[]' then
    perform private.refuse(409, 'request_unchanged');
  end if;
  v_entry := private.add_request_entry(
    r, null, p_manager_id, nullif(v_status, r.status), v_text, p_request -> 'attachments'
  );

  insert into public.unread_requests (coordinator_id, request_id, entry_id)
  select id, v_id, v_entry from public.coordinators where company_id = v_company and revoked_at is null
  on conflict (coordinator_id, request_id) do update set entry_id = v_entry;

  perform private.notify(
    v_company, 'requests', 'requestUpdate',
    jsonb_build_object(
      'number', r.number, 'type', r.type, 'status', v_status, 'comment', nullif(v_text, '')
    ),
    '/requests/' || v_id
  );
  return private.remember(p_manager_id, p_key, p_request, jsonb_build_object('id', v_id));
end $$;
