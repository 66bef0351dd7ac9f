-- One narrow row per listed product that can be part of a kit. A kit search scans a whole category,
-- and this table is a tenth of the size of products.
create table kit_parts (
  product_id uuid primary key,
  store_id uuid not null,
  -- The effective price.
  price_iqd bigint not null,
  -- A battery's voltage, or the battery voltage of an inverter.
  volts double precision,
  -- The lower of a battery's stated kWh and volts × Ah, so that an inflated figure never wins.
  energy_wh double precision,
  stock integer not null,
  watts integer,
  max_pv_watts integer,
  category text not null,
  battery_type text
) with (fillfactor = 85);
create index kit_parts_by_store on kit_parts (store_id);

-- Three-phase inverters are left out: the planner's load is single-phase, and one phase carries a third of the rating.
create function is_kit_part(category text, specs jsonb) returns boolean
language sql immutable as $$
  select case category
    when 'panel' then true
    when 'battery' then specs ? 'volts'
    when 'inverter' then
      specs @> '{"solarCharger": true}'
      and specs ?& array['batteryVolts', 'maxPvWatts']
      and not specs @> '{"inverterKind": "on_grid"}'
      and coalesce(specs -> 'phases', '1') = '1'
    else false
  end
$$;

create function refresh_kit_part() returns trigger
language plpgsql as $$
declare
  volts double precision;
begin
  if tg_op = 'UPDATE' then
    delete from kit_parts where product_id = new.id;
  end if;
  if new.active and new.hidden_reason is null and new.sale_unit = 'piece' and is_kit_part(new.category, new.specs) then
    volts := new.specs ->> case new.category when 'inverter' then 'batteryVolts' else 'volts' end;
    insert into kit_parts (
      product_id, store_id, price_iqd, stock, category, battery_type, watts,
      volts, energy_wh, max_pv_watts
    ) values (
      new.id, new.store_id, least(new.price_iqd, new.offer_price_iqd), new.stock, new.category, new.battery_type, new.watts,
      volts, round(least(volts * new.capacity_ah, (new.specs ->> 'kwh')::float8 * 1000)), (new.specs ->> 'maxPvWatts')::integer
    );
  end if;
  return null;
end
$$;

create function update_kit_part_stock() returns trigger
language plpgsql as $$
begin
  update kit_parts set stock = new.stock where product_id = new.id;
  return null;
end
$$;

create trigger products_refresh_kit_part
after insert or update of
  price_iqd, offer_price_iqd, active, hidden_reason, category, sale_unit, watts, battery_type, capacity_ah, specs
on products for each row execute function refresh_kit_part();

-- A sale is a heap-only update here too.
create trigger products_update_kit_part_stock after update of stock on products
for each row when (old.stock <> new.stock) execute function update_kit_part_stock();
