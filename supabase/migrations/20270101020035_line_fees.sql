-- What a line pays a month now: the catalogue's fees, or those of the offers in force on it.
-- @domain/line-fees.ts works the same out on the device, for showing.

-- A row for each service that is on. One that is paid for once costs nothing a month.
create view private.service_fees as
select held.line_id, held.service_id, private.fee_under(
  offer.terms, case s.fee_period when 'month' then s.fee else 0 end
) as monthly_fee
from public.line_services held
join public.services s on s.id = held.service_id
left join lateral (
  select terms from private.offers_in_force o
  where o.line_id = held.line_id and o.service_id = held.service_id limit 1
) offer on true
where held.active;

create view private.line_fees as
select l.id as line_id, private.fee_under(offer.terms, t.monthly_fee) as tariff_fee, (
  select coalesce(sum(monthly_fee), 0)::bigint from private.service_fees s where s.line_id = l.id
) as services_fee
from public.lines l
join public.tariffs t on t.id = l.tariff_id
left join lateral (
  select terms from private.offers_in_force o
  where o.line_id = l.id and o.tariff_id = l.tariff_id limit 1
) offer on true;
