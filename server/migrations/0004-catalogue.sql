create table products (
  id uuid primary key default generate_id(),
  store_id uuid not null references stores,
  sku text not null,
  category text not null,
  title text not null,
  brand text not null default '',
  model_key text not null default '',
  description text not null default '',
  warranty_months integer,
  sale_unit text not null default 'piece',
  price_iqd bigint not null check (price_iqd > 0),
  offer_price_iqd bigint check (offer_price_iqd > 0),
  stock integer not null default 0 check (stock >= 0),
  photos text[] not null default '{}',
  watts integer,
  battery_type text,
  capacity_ah integer,
  specs jsonb not null default '{}',
  active boolean not null default true,
  -- Set by an admin. Buyers see a product when it is active, not hidden, and its store is approved.
  hidden_reason text
);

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
