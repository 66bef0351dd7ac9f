create table notifications (
  id uuid primary key default generate_id(),
  user_id uuid not null references users,
  type text not null,
  params jsonb not null,
  store_id uuid not null references stores,
  order_id uuid references orders,
  read boolean not null default false,
  created_at timestamptz not null default now()
);

create index notifications_by_user on notifications (user_id, id);
create index notifications_unread on notifications (user_id) where not read;
