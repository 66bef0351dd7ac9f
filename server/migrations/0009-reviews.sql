-- The buyer's name is joined when a review is read, so a deleted account leaves none here.
create table reviews (
  id uuid primary key default generate_id(),
  order_id uuid not null references orders,
  product_id uuid not null references products,
  store_id uuid not null references stores,
  buyer_id uuid not null references users,
  stars smallint not null check (stars between 1 and 5),
  text text not null default '',
  reply text,
  replied_at timestamptz,
  hidden_reason text,
  created_at timestamptz not null default now(),
  unique (order_id, product_id)
);

create index reviews_by_product on reviews (product_id, id) include (stars) where hidden_reason is null;
create index reviews_by_store on reviews (store_id, id) include (stars) where hidden_reason is null;
create index reviews_by_stars on reviews (stars, id);
create index reviews_by_buyer on reviews (buyer_id);
create index reviews_hidden on reviews (id) where hidden_reason is not null;
