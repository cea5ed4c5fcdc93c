create type public.fee_period as enum ('once', 'month');
create type public.service_kind as enum ('addon', 'block');

-- Ids are the operator's own codes. Fees are kopecks and include VAT and levy. Nothing is deleted
-- from the catalogue, since history names it: an entry is withdrawn with its flag.
create table public.tariffs (
  id text primary key,
  name text not null,
  name_uk text,
  description text,
  description_uk text,
  monthly_fee bigint not null check (monthly_fee >= 0),
  allowed_for_corporate boolean not null default true
);

create table public.services (
  id text primary key,
  name text not null,
  name_uk text,
  description text,
  description_uk text,
  fee bigint not null check (fee >= 0),
  fee_period public.fee_period not null,
  kind public.service_kind not null default 'addon',
  available boolean not null default true
);

insert into public.services (id, name, name_uk, fee, fee_period, kind) values
  ('outgoingCalls', 'Outgoing calls', 'Вихідні дзвінки', 0, 'month', 'block'),
  ('internationalCalls', 'International calls', 'Міжнародні дзвінки', 0, 'month', 'block'),
  ('roaming', 'Roaming', 'Роумінг', 0, 'month', 'block'),
  ('data', 'Data', 'Мобільний інтернет', 0, 'month', 'block'),
  ('premiumSms', 'Premium SMS', 'Платні SMS', 0, 'month', 'block');

alter table public.tariffs enable row level security;
alter table public.services enable row level security;

create policy "whoever sees a company" on public.tariffs for select to authenticated
using (exists (select from public.companies));
create policy "whoever sees a company" on public.services for select to authenticated
using (exists (select from public.companies));

grant select on public.tariffs, public.services to authenticated;

create function private.in_both_languages(p_text text, p_text_uk text) returns jsonb
language sql stable
return case when p_text is not null
  then jsonb_build_object('en', p_text, 'uk', coalesce(p_text_uk, p_text)) end;

create function public.catalogue() returns jsonb
language plpgsql stable set search_path = '' as $$
begin
  if private.my_company_id() is null then perform private.require_staff('manager'); end if;
  return jsonb_build_object(
    'tariffs', (
      select coalesce(jsonb_agg(jsonb_build_object(
        'id', id, 'name', private.in_both_languages(name, name_uk),
        'description', private.in_both_languages(description, description_uk),
        'monthlyFee', monthly_fee, 'allowedForCorporate', allowed_for_corporate
      ) order by monthly_fee, id), '[]') from public.tariffs
    ),
    'services', (
      select coalesce(jsonb_agg(jsonb_build_object(
        'id', id, 'name', private.in_both_languages(name, name_uk),
        'description', private.in_both_languages(description, description_uk),
        'fee', fee, 'feePeriod', fee_period, 'kind', kind, 'available', available
      ) order by name, id), '[]') from public.services
    )
  );
end $$;

grant execute on function private.in_both_languages, public.catalogue to authenticated;
