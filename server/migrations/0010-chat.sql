-- Type 'store' joins a buyer and a store. Type 'official' joins the admins and either a buyer or a store.
create table conversations (
  id uuid primary key default generate_id(),
  type text not null check (type in ('store', 'official')),
  buyer_id uuid references users,
  store_id uuid references stores,
  message_count integer not null default 0,
  last_message_id uuid,
  last_message_at timestamptz,
  unanswered boolean not null default false,
  customer_read_sequence integer not null default 0,
  customer_unread_count integer not null default 0,
  agent_read_sequence integer not null default 0,
  agent_unread_count integer not null default 0,
  check (num_nonnulls(buyer_id, store_id) = case type when 'store' then 2 else 1 end),
  unique (buyer_id, store_id)
);

create unique index conversations_buyer_support on conversations (buyer_id) where store_id is null;
create unique index conversations_store_support on conversations (store_id) where buyer_id is null;
create index conversations_store_inbox on conversations (store_id, unanswered, last_message_id)
  where type = 'store';
create index conversations_buyer_support_inbox on conversations (unanswered, last_message_id)
  where store_id is null;
create index conversations_store_support_inbox on conversations (unanswered, last_message_id)
  where buyer_id is null;

-- sequence is assigned under the conversation's row lock, so messages commit in sequence order.
create table messages (
  id uuid primary key default generate_id(),
  conversation_id uuid not null references conversations on delete cascade,
  sequence integer not null,
  client_id uuid not null,
  side text not null check (side in ('customer', 'agent')),
  sender_id uuid references users,
  text text not null,
  photo_url text,
  product_id uuid references products,
  order_id uuid references orders,
  automatic boolean not null default false,
  created_at timestamptz not null default clock_timestamp(),
  unique (conversation_id, sequence),
  unique (client_id, conversation_id, side)
);

create index messages_by_sender on messages (sender_id);
create index messages_by_photo on messages (photo_url) where photo_url is not null;

-- Official support's replies have no store_id.
create table canned_replies (
  id uuid primary key default generate_id(),
  store_id uuid references stores,
  scope text not null generated always as (case when store_id is null then 'official' else 'store' end) stored,
  question text not null,
  answer text not null,
  keywords text not null default ''
);

create index canned_replies_by_store on canned_replies (store_id, id);

-- The keys of the shipped answers that were installed. A key outlives its reply, so a deletion is permanent.
create table installed_answers (key text primary key);
