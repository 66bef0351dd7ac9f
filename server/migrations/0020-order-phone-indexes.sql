-- A store searches its orders by the first or the last digits of a phone number, without reading the table.
create index orders_by_phone_prefix on orders (store_id, phone text_pattern_ops) include (id, status);
create index orders_by_phone_suffix on orders (store_id, reverse(phone) text_pattern_ops) include (id, status, phone);

-- The planner has no statistics for the expression until then.
analyze orders;
