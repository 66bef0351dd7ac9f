-- No index covers stock, and the fill factor leaves room on each page, so a sale is a heap-only update.
create table products (
  id uuid primary key default generate_id(),
  store_id uuid not null references stores,
  price_iqd bigint not null check (price_iqd > 0),
  offer_price_iqd bigint check (offer_price_iqd > 0),
  stock integer not null default 0 check (stock >= 0),
  active boolean not null default true,
  category text not null,
  sku text not null,
  title text not null,
  brand text not null,
  model_key text not null,
  sale_unit text not null,
  watts integer,
  battery_type text,
  capacity_ah integer,
  warranty_months integer,
  photos text[] not null,
  specs jsonb not null,
  description text not null,
  -- Set by an admin. Buyers see a product when it is active, not hidden, and its store is approved.
  hidden_reason text,
  -- The server derives the remaining columns from the ones above whenever it saves a product.
  sku_key text not null,
  brand_key text not null,
  item_key text,
  unit_price_divisor double precision,
  card_specs json not null,
  search_vector tsvector not null,
  constraint products_unique_sku unique (store_id, sku_key)
) with (fillfactor = 85);

create index products_by_store on products (store_id, id);

create table stock_ledger (
  id bigint generated always as identity primary key,
  product_id uuid not null references products,
  delta integer not null,
  cause text not null,
  order_id uuid,
  user_id uuid not null,
  created_at timestamptz not null default now()
);

create index stock_ledger_by_product on stock_ledger (product_id);

-- One narrow row per active, unhidden product: what listings filter, sort and count by.
create table product_listings (
  id uuid primary key,
  store_id uuid not null,
  -- The effective price.
  price_iqd bigint not null,
  in_stock boolean not null,
  on_offer boolean not null,
  -- The saving as a fraction of the regular price.
  discount real not null,
  category text collate "C" not null,
  battery_type text collate "C",
  watts integer,
  brand text collate "C" not null,
  brand_key text collate "C" not null,
  unit_price double precision,
  item_key text collate "C",
  search_vector tsvector not null
);

-- The included columns let the other sorts use an index-only scan too.
create index product_listings_by_price on product_listings (category, price_iqd, id)
  include (store_id, in_stock, on_offer, unit_price, watts, battery_type);
create index product_listings_by_stock on product_listings (in_stock, id);
create index product_listings_by_store on product_listings (store_id);
create index product_listings_by_item on product_listings (item_key);
create index product_listings_by_brand on product_listings (brand_key);
create index product_listings_offers on product_listings (category, discount, id) where on_offer and in_stock;
-- Facets are counted by an index-only scan, in group order.
create index product_listings_facets on product_listings (category, battery_type, watts, brand_key, brand)
  include (store_id, price_iqd, in_stock, on_offer);
-- Every search reads the whole pending list, so it is kept short (kilobytes).
create index product_listings_search on product_listings using gin (search_vector)
  with (gin_pending_list_limit = 128);

create function refresh_product_listing() returns trigger
language plpgsql as $$
declare
  effective_price_iqd bigint := least(new.price_iqd, new.offer_price_iqd);
begin
  if tg_op = 'UPDATE' then
    delete from product_listings where id = new.id;
  end if;
  if new.active and new.hidden_reason is null then
    insert into product_listings (
      id, store_id, price_iqd, in_stock, on_offer, discount,
      category, battery_type, watts, brand, brand_key,
      unit_price, item_key, search_vector
    ) values (
      new.id, new.store_id, effective_price_iqd, new.stock > 0, effective_price_iqd < new.price_iqd,
      1 - effective_price_iqd::double precision / new.price_iqd,
      new.category, new.battery_type, new.watts, new.brand, new.brand_key,
      effective_price_iqd / new.unit_price_divisor, new.item_key, new.search_vector
    );
  end if;
  return null;
end
$$;

create trigger products_insert_listing after insert on products
for each row execute function refresh_product_listing();

create trigger products_update_listing
after update of price_iqd, offer_price_iqd, active, hidden_reason, search_vector on products
for each row execute function refresh_product_listing();

-- A stock change rewrites the listing only when the product sells out or comes back.
create trigger products_update_listing_stock after update of stock on products
for each row when ((old.stock > 0) <> (new.stock > 0)) execute function refresh_product_listing();

-- The distinct words of titles and brands, as candidates for correcting a typo.
create table search_words (
  word text collate "C" primary key,
  spelling text not null
);

-- The product creations and edits that carried an Idempotency-Key.
create table product_saves (
  store_id uuid not null,
  idempotency_key text not null,
  request jsonb not null,
  product_id uuid not null references products,
  created_at timestamptz not null default now(),
  primary key (store_id, idempotency_key)
);
