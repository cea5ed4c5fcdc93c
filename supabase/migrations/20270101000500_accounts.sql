-- Amounts are whole kopecks throughout.
create table public.accounts (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references public.companies,
  account_number text not null unique,
  name text,
  currency text not null default 'UAH' check (currency = 'UAH'),
  credit_limit bigint not null default 0 check (credit_limit >= 0),
  -- The balance before the account's first ledger row.
  opening_balance bigint not null default 0,
  -- Top-ups less charges, kept by the ledger's trigger.
  movement bigint not null default 0,
  balance bigint not null generated always as (opening_balance + movement) stored,
  -- The company's own warning level, which no feed overwrites.
  low_balance_threshold bigint,
  billed_through date,
  -- recipient, taxCode, iban, bank and purpose, for a top-up by transfer.
  bank_details jsonb,
  unique (id, company_id)
);
create index accounts_company_idx on public.accounts (company_id);

alter table public.accounts enable row level security;
create policy "own company" on public.accounts for select to authenticated
using (company_id = (select private.my_company_id()));
grant select on public.accounts to authenticated;

create function public.list_accounts() returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  v_company uuid := private.require_company();
begin
  return (
    select coalesce(jsonb_agg(jsonb_build_object(
      'id', a.id, 'accountNumber', a.account_number, 'name', a.name, 'balance', a.balance,
      'creditLimit', a.credit_limit, 'billedThrough', a.billed_through,
      'lowBalanceThreshold', a.low_balance_threshold, 'bankDetails', a.bank_details,
      'lineCount', (
        select count(*) from public.lines l where l.account_id = a.id and l.closed_at is null
      )
    ) order by a.account_number), '[]')
    from public.accounts a where a.company_id = v_company
  );
end $$;

grant execute on function public.list_accounts to authenticated;
