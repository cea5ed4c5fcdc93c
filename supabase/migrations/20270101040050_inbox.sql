-- Unanswered threads come first, the longest wait at the top, and then the rest, newest first.
-- p_search is part of a company's name or tax code, as foldText in @domain leaves it.
create function public.list_threads(p_search text default '', p_cursor jsonb default null)
returns jsonb language plpgsql stable security definer set search_path = '' as $$
declare
  c_page constant int := 30;
begin
  perform private.require_staff();
  return (
    with matching as (
      select c.id, c.name, t.waiting_since, m.author, m.text, m.at,
        t.waiting_since is null as answered,
        coalesce(extract(epoch from t.waiting_since), -extract(epoch from m.at)) as rank
      from public.threads t
      join public.companies c on c.id = t.company_id
      join public.messages m on m.company_id = t.company_id and m.position = t.last_position
      where t.company_id in (select private.my_chat_company_ids())
        and strpos(
          regexp_replace(lower(c.name), '[ʼ’‘`´ʹ′]', '''', 'g') || ' ' || c.tax_code, p_search
        ) > 0
    ), page as (
      select *, row_number() over (order by answered, rank, id) as place from matching
      where p_cursor ->> 0 is null or (answered, rank, id) >= (
        (p_cursor ->> 0)::boolean, (p_cursor ->> 1)::numeric, (p_cursor ->> 2)::uuid
      )
      order by answered, rank, id limit c_page + 1
    )
    select jsonb_build_object(
      'rows', coalesce(jsonb_agg(jsonb_build_object(
        'companyId', id, 'companyName', name, 'waitingSince', waiting_since,
        'last', jsonb_build_object('author', author, 'text', left(text, 200), 'at', at)
      ) order by place), '[]'),
      'next', (select jsonb_build_array(answered, rank::text, id) from page where place > c_page)
    )
    from page where place <= c_page
  );
end $$;

create function public.count_unanswered_threads() returns int
language plpgsql stable set search_path = '' as $$
begin
  perform private.require_staff();
  return (select count(*) from public.threads where waiting_since is not null);
end $$;

-- For a last message such as "thank you". One that came after p_position keeps the thread waiting.
create function public.mark_thread_answered(p_company_id uuid, p_position int) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform private.require_staff();
  perform private.require_chat(p_company_id);
  update public.threads set waiting_since = null
  where company_id = p_company_id and last_position = p_position;
end $$;

grant execute on function
  public.list_threads, public.count_unanswered_threads, public.mark_thread_answered
to authenticated;
