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

-- The lines of delivered orders. Top products are summed from its index, without parsing any order's items.
create table delivered_lines (
  order_id uuid not null,
  store_id uuid not null,
  product_id uuid not null,
  ended_at timestamptz not null,
  goods_iqd bigint not null,
  qty integer not null
);

create index delivered_lines_by_store_end on delivered_lines (store_id, ended_at)
  include (product_id, goods_iqd, qty);

create function refresh_delivered_lines() returns trigger
language plpgsql as $$
begin
  -- The API never changes a delivered order, but an operator may correct its delivery time.
  if tg_op = 'UPDATE' and old.status = 'delivered' then
    delete from delivered_lines where store_id = old.store_id and ended_at = old.ended_at and order_id = old.id;
  end if;
  if new.status = 'delivered' then
    insert into delivered_lines (order_id, store_id, product_id, ended_at, goods_iqd, qty)
    select new.id, new.store_id, "productId", new.ended_at, "unitPriceIqd" * qty, qty
    from jsonb_to_recordset(new.items) as items ("productId" uuid, "unitPriceIqd" bigint, qty integer);
  end if;
  return null;
end
$$;

create trigger orders_insert_delivered_lines after insert on orders
for each row when (new.status = 'delivered') execute function refresh_delivered_lines();

create trigger orders_update_delivered_lines after update of status, ended_at on orders
for each row when ('delivered' in (old.status, new.status)) execute function refresh_delivered_lines();
