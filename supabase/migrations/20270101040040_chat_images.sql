insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('chat', 'chat', false, 10 * 1024 * 1024, array['image/jpeg', 'image/png']);

create function private.is_sent_image(p_path text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (select from public.messages where image is not null and image ->> 'path' = p_path)
$$;
grant execute on function private.is_sent_image to authenticated;

-- No policy lets a client replace or remove an image.
create policy "add to own or served chat" on storage.objects for insert to authenticated
with check (
  bucket_id = 'chat'
  and name ~ '^[0-9a-f-]{36}/[0-9a-f-]{36}\.(jpg|png)$'
  and split_part(name, '/', 1) in (select c::text from private.my_chat_company_ids() c)
);

-- Until sendMessage has checked an image, only its author can read it.
create policy "own and sent chat images" on storage.objects for select to authenticated
using (
  bucket_id = 'chat'
  and split_part(name, '/', 1) in (select c::text from private.my_chat_company_ids() c)
  and (owner_id = (select auth.uid()::text) or private.is_sent_image(name))
);

-- Images that were refused or abandoned. The tick removes them.
create function public.list_stray_chat_images() returns text[]
language sql stable security definer set search_path = '' as $$
  select array(
    select o.name from storage.objects o
    where o.bucket_id = 'chat' and o.created_at < now() - interval '7 days'
      and not private.is_sent_image(o.name)
    limit 100
  )
$$;
