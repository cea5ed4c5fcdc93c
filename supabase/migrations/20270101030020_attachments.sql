insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values (
  'attachments', 'attachments', false, 10 * 1024 * 1024,
  array['application/pdf', 'image/jpeg', 'image/png']
);

-- No policy lets a client replace or remove a file.
create policy "attach in a visible company" on storage.objects for insert to authenticated
with check (
  bucket_id = 'attachments'
  and name ~ '^[0-9a-f-]{36}/[0-9a-f-]{36}\.(pdf|jpg|png)$'
  and split_part(name, '/', 1) in (select c.id::text from public.companies c)
);

-- Until a function has checked an upload and attached it, only its author can read it.
create policy "own uploads and attached files" on storage.objects for select to authenticated
using (
  bucket_id = 'attachments'
  and split_part(name, '/', 1) in (select c.id::text from public.companies c)
  and (
    owner_id = (select auth.uid()::text)
    or exists (select from public.request_files f where f.path = objects.name)
  )
);

-- Uploads that were refused, abandoned, or copied into a document. The tick removes them.
create function public.list_stray_uploads() returns text[]
language sql stable security definer set search_path = '' as $$
  select array(
    select o.name from storage.objects o
    where o.bucket_id = 'attachments' and o.created_at < now() - interval '7 days'
      and not exists (select from public.request_files f where f.path = o.name)
    limit 100
  )
$$;
