create table media (
  id uuid primary key,
  kind text not null check (kind in ('product', 'logo', 'cover', 'lesson', 'licence', 'chat')),
  -- Null for shipped content, and for a public photo whose uploader deleted their account.
  uploader_id uuid references users,
  -- When the photo was uploaded or last attached to something.
  used_at timestamptz not null default now()
);

create index media_by_uploader on media (uploader_id);
create index media_by_kind on media (kind, used_at);
create index stores_by_licence_photo on stores (licence_photo_url);
