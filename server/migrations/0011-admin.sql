-- Names are joined when the log is read, so a deleted account leaves none here.
create table audit_entries (
  id uuid primary key default generate_id(),
  actor_id uuid not null references users,
  action text not null,
  store_id uuid references stores,
  subject_user_id uuid references users,
  label text,
  perms jsonb,
  reason text,
  created_at timestamptz not null default now()
);

create index audit_entries_by_action on audit_entries (action, id);
create index audit_entries_by_store on audit_entries (store_id, id);
create index audit_entries_by_subject_user on audit_entries (subject_user_id, id);

create index orders_open on orders (id) include (status, created_at) where ended_at is null;
create index products_hidden on products (id) where hidden_reason is not null;
create index users_ordering_blocked on users (id) where ordering_blocked;
