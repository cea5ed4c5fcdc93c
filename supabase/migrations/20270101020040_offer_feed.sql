create function private.check_fed_offers(p_rows jsonb) returns void
language sql set search_path = '' as $$
  select private.refuse_issues(array(
    select case
      when fed.tariff_id not in (select id from public.tariffs) and fed.kind = 'tariff' then
        private.issue(n, 'tariffId', 'Is not a known tariff')
      when fed.service_id not in (select id from public.services where kind = 'addon')
        and fed.kind = 'bundle' then
        private.issue(n, 'serviceId', 'Is not a known add-on')
      when not fed.eligible_tariff_ids <@ array(select id from public.tariffs) then
        private.issue(n, 'eligibleTariffIds', 'Holds an unknown tariff')
      when exists (
        select from jsonb_array_elements_text(nullif(fields -> 'company_refs', 'null')) named
        where not exists (select from public.companies where ref = named)
      ) then private.issue(n, 'companyRefs', 'Holds an unknown company')
      when (fed.kind, fed.tariff_id, fed.service_id)
        <> (stored.kind, stored.tariff_id, stored.service_id) then
        private.issue(n, 'id', 'An offer keeps its kind, tariff and service: give this one a new id')
    end
    from private.fed_rows(p_rows)
    cross join jsonb_populate_record(null::public.offers, fields) fed
    left join public.offers stored on stored.id = fed.id
  ))
$$;

create function public.feed_offers(p_rows jsonb) returns jsonb
language sql security definer set search_path = '' as $$
  select private.check_fed_offers(p_rows);

  with written as (
    insert into public.offers
    select merged.* from private.fed_rows(p_rows) r
    left join public.offers stored on stored.id = r.fields ->> 'id'
    cross join jsonb_populate_record(
      null::public.offers,
      coalesce(to_jsonb(stored), '{"available": true, "one_time_fee": 0}') || r.fields || case
        when r.fields ? 'company_refs' then (
          select jsonb_build_object('company_ids', array_agg(distinct c.id order by c.id))
          from jsonb_array_elements_text(nullif(r.fields -> 'company_refs', 'null')) named
          join public.companies c on c.ref = named
        )
        else '{}'
      end
    ) merged
    where merged is distinct from stored
    order by merged.id
    on conflict (id) do update set
      title = excluded.title, title_uk = excluded.title_uk, description = excluded.description,
      description_uk = excluded.description_uk, conditions = excluded.conditions,
      conditions_uk = excluded.conditions_uk, valid_until = excluded.valid_until,
      available = excluded.available, company_ids = excluded.company_ids,
      eligible_tariff_ids = excluded.eligible_tariff_ids,
      discount_percent = excluded.discount_percent, monthly_fee = excluded.monthly_fee,
      one_time_fee = excluded.one_time_fee, duration_months = excluded.duration_months
    returning 1
  )
  select jsonb_build_object('changed', count(*)) from written;
$$;

create trigger touch_offers after insert or update on public.offers
for each row execute function private.touch_shared_topic('offers');
