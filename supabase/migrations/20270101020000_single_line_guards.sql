-- For a change that is only ever made to one line: what would skip it in a batch refuses it.
create function private.require_line_for_change(
  p_company_id uuid, p_line_id uuid, p_type public.operation_type
) returns public.lines language sql stable set search_path = '' as $$
  select private.refuse(409, refusal)
  from private.lines_for_change(p_company_id, array[p_line_id], p_type)
  where refusal <> 'not_found';

  select private.require_open_line(p_company_id, p_line_id);
$$;
