-- A column's type cannot change while a trigger names it.
drop trigger products_refresh_kit_part on products;

-- json keeps the order in which a store entered its extra rows; jsonb sorts keys.
alter table products alter column specs type json;

create function is_kit_part(category text, specs json) returns boolean
language sql immutable as $$
  select is_kit_part(category, specs::jsonb)
$$;

create trigger products_refresh_kit_part
after insert or update of
  price_iqd, offer_price_iqd, active, hidden_reason, category, sale_unit, watts, battery_type, capacity_ah, specs
on products for each row execute function refresh_kit_part();
