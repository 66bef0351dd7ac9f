create table reports (
  id uuid primary key default generate_id(),
  store_id uuid not null references stores,
  from_day date not null,
  to_day date not null,
  format text not null check (format in ('pdf', 'xlsx')),
  language text not null check (language in ('ar', 'en')),
  status text not null default 'queued' check (status in ('queued', 'ready', 'failed')),
  queued_at timestamptz not null default now()
);

create index reports_by_store on reports (store_id, id);

-- Answers a report's totals, series and governorates without reading the table.
create index orders_by_store_end on orders (store_id, ended_at)
  include (status, governorate, subtotal_iqd, delivery_fee_iqd)
  where ended_at is not null;
