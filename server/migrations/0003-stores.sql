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
  created_at timestamptz not null default now()
);

create unique index stores_one_open_per_owner on stores (owner_id) where status <> 'closed';

-- user_id stays null until the invitation is accepted, so an invitation grants nothing.
create table staff_members (
  id uuid primary key default generate_id(),
  store_id uuid not null references stores,
  phone text not null,
  user_id uuid references users,
  perms jsonb not null,
  invited_at timestamptz not null default now(),
  unique (store_id, phone)
);

create index staff_members_by_user on staff_members (user_id, store_id);
create index staff_members_by_phone on staff_members (phone);
