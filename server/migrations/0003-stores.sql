create table stores (
  id uuid primary key default generate_id(),
  owner_id uuid not null references users,
  name text not null,
  licence_photo_url text,
  status text not null default 'pending'
    check (status in ('pending', 'approved', 'rejected', 'suspended', 'closed')),
  status_reason text,
  verified boolean not null default false,
  governorates text[] not null,
  delivery_fee_iqd bigint not null check (delivery_fee_iqd >= 0),
  delivery_overrides jsonb not null default '{}',
  contact_phone text,
  logo_url text,
  cover_url text,
  about text not null default '',
  policy text not null default '',
  rating_avg double precision not null default 0,
  rating_count integer not null default 0,
  -- Verified stores first. Five prior ratings of 3.5 keep one review from outranking a long record.
  directory_rank double precision not null generated always as (
    verified::integer * 5 + (rating_avg * rating_count + 3.5 * 5) / (rating_count + 5)
  ) stored,
  submitted_at timestamptz not null default now(),
  created_at timestamptz not null default now()
);

create unique index stores_one_open_per_owner on stores (owner_id) where status <> 'closed';
create index stores_by_status on stores (status, id);
create index stores_directory on stores (directory_rank, id) where status = 'approved';

-- user_id stays null until the invitation is accepted, so an invitation grants nothing.
create table staff_members (
  id uuid primary key default generate_id(),
  store_id uuid not null references stores,
  phone text not null,
  user_id uuid references users,
  perms jsonb not null,
  transfer_offered boolean not null default false check (user_id is not null or not transfer_offered),
  invited_at timestamptz not null default now(),
  unique (store_id, phone)
);

create index staff_members_by_user on staff_members (user_id, store_id);
create index staff_members_by_phone on staff_members (phone);
create unique index staff_members_one_transfer_offer on staff_members (store_id) where transfer_offered;
