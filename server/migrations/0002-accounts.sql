create table users (
  id uuid primary key default generate_id(),
  phone text unique,
  name text,
  governorate text,
  role text not null default 'buyer' check (role in ('buyer', 'admin')),
  language text not null default 'ar',
  push_orders boolean not null default true,
  push_chat boolean not null default true,
  ordering_blocked boolean not null default false,
  deleted boolean not null default false,
  created_at timestamptz not null default now(),
  check (deleted = (phone is null))
);

create index users_admins on users (id) where role = 'admin';

-- One row per requested code. The rows of the last day are also the rate limit's counters.
create table sign_in_codes (
  id uuid primary key default generate_id(),
  phone_hash text not null,
  address_hash text not null,
  code_hash text not null,
  sent boolean not null default false,
  used boolean not null default false,
  attempt_count integer not null default 0,
  created_at timestamptz not null default now()
);

create index sign_in_codes_by_phone on sign_in_codes (phone_hash, created_at);
create index sign_in_codes_by_address on sign_in_codes (address_hash, created_at);

create table sessions (
  id uuid primary key default generate_id(),
  user_id uuid not null references users,
  push_token text unique,
  created_at timestamptz not null default now()
);

create index sessions_by_user on sessions (user_id);

create table refresh_tokens (
  token_hash text primary key,
  session_id uuid not null references sessions on delete cascade,
  first_used_at timestamptz,
  created_at timestamptz not null default now()
);

create index refresh_tokens_by_session on refresh_tokens (session_id);

create table addresses (
  id uuid primary key default generate_id(),
  user_id uuid not null references users,
  governorate text not null,
  city text not null,
  details text not null
);

create index addresses_by_user on addresses (user_id);
