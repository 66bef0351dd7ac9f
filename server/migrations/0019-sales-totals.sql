-- Sales summaries and order counts read these totals, so their cost follows the length of a range and not the
-- number of orders in it. Triggers keep them current in the transaction that ends an order.

create function to_baghdad_day(instant timestamptz) returns date
language sql immutable parallel safe
return (instant at time zone interval '3 hours')::date;

create function get_quarter_start(instant timestamptz) returns date
language sql immutable parallel safe
return date_trunc('quarter', to_baghdad_day(instant)::timestamp)::date;

create table daily_order_totals (
  store_id uuid not null,
  day date not null,
  order_count integer not null,
  goods_iqd bigint not null,
  revenue_iqd bigint not null,
  status text collate "C" not null,
  governorate text collate "C" not null,
  primary key (store_id, day, status, governorate) include (order_count, goods_iqd, revenue_iqd)
);

-- `factor` is 1 to add the order and -1 to subtract it.
create function add_to_daily_order_totals(ended_order orders, factor integer) returns void
language plpgsql as $$
begin
  insert into daily_order_totals as totals (store_id, day, status, governorate, order_count, goods_iqd, revenue_iqd)
  values (
    ended_order.store_id, to_baghdad_day(ended_order.ended_at), ended_order.status, ended_order.governorate,
    factor, factor * ended_order.subtotal_iqd, factor * ended_order.total_iqd
  )
  on conflict (store_id, day, status, governorate) do update set
    order_count = totals.order_count + excluded.order_count,
    goods_iqd = totals.goods_iqd + excluded.goods_iqd,
    revenue_iqd = totals.revenue_iqd + excluded.revenue_iqd;
end
$$;

create function refresh_daily_order_totals() returns trigger
language plpgsql as $$
begin
  -- The API never changes or deletes an ended order, but an operator may.
  if old.ended_at is not null then
    perform add_to_daily_order_totals(old, -1);
  end if;
  if new.ended_at is not null then
    perform add_to_daily_order_totals(new, 1);
  end if;
  return null;
end
$$;

create trigger orders_insert_daily_totals after insert on orders
for each row when (new.ended_at is not null) execute function refresh_daily_order_totals();

create trigger orders_update_daily_totals
after update of status, ended_at, governorate, subtotal_iqd, delivery_fee_iqd on orders
for each row when (coalesce(old.ended_at, new.ended_at) is not null) execute function refresh_daily_order_totals();

create trigger orders_delete_daily_totals after delete on orders
for each row when (old.ended_at is not null) execute function refresh_daily_order_totals();

create table quarterly_product_totals (
  store_id uuid not null,
  product_id uuid not null,
  quarter_start date not null,
  qty integer not null,
  goods_iqd bigint not null,
  primary key (store_id, quarter_start, product_id) include (qty, goods_iqd)
);

create function refresh_quarterly_product_totals() returns trigger
language plpgsql as $$
declare
  factor integer := case tg_op when 'INSERT' then 1 else -1 end;
begin
  insert into quarterly_product_totals as totals (store_id, quarter_start, product_id, qty, goods_iqd)
  select store_id, get_quarter_start(ended_at), product_id, factor * sum(qty), factor * sum(goods_iqd)
  from changed_lines
  group by 1, 2, 3
  -- Concurrent deliveries of the same products lock their rows in one order.
  order by 1, 2, 3
  on conflict (store_id, quarter_start, product_id) do update set
    qty = totals.qty + excluded.qty,
    goods_iqd = totals.goods_iqd + excluded.goods_iqd;
  return null;
end
$$;

create trigger delivered_lines_insert_totals after insert on delivered_lines
referencing new table as changed_lines
for each statement execute function refresh_quarterly_product_totals();

create trigger delivered_lines_delete_totals after delete on delivered_lines
referencing old table as changed_lines
for each statement execute function refresh_quarterly_product_totals();

-- Creating the triggers has locked out writers, so no order is missed or counted twice.
insert into daily_order_totals (store_id, day, status, governorate, order_count, goods_iqd, revenue_iqd)
select store_id, to_baghdad_day(ended_at), status, governorate,
  count(*), sum(subtotal_iqd), sum(subtotal_iqd + delivery_fee_iqd)
from orders where ended_at is not null
group by 1, 2, 3, 4
order by 1, 2, 3, 4;

insert into quarterly_product_totals (store_id, quarter_start, product_id, qty, goods_iqd)
select store_id, get_quarter_start(ended_at), product_id, sum(qty), sum(goods_iqd)
from delivered_lines
group by 1, 2, 3
order by 1, 2, 3;

analyze daily_order_totals, quarterly_product_totals;

-- Only a report file's list of orders reads orders by their end.
create index orders_delivered_by_store_end on orders (store_id, ended_at) where status = 'delivered';
drop index orders_by_store_end;
