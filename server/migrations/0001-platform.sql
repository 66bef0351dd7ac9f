-- A version 7 UUID with microsecond order, so that sorting by id sorts by creation time.
create function generate_id(created_at timestamptz default clock_timestamp()) returns uuid
language plpgsql volatile as $$
declare
  microseconds bigint := extract(epoch from created_at) * 1000000;
begin
  return (
    lpad(to_hex(microseconds / 1000), 12, '0')
    || '7' || lpad(to_hex(microseconds % 1000), 3, '0')
    || right(replace(gen_random_uuid()::text, '-', ''), 16)
  )::uuid;
end
$$;

-- Socket.IO events that exceed the NOTIFY payload limit. The adapter defines these columns.
create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
);

create table worker_heartbeats (
  worker_id text primary key,
  seen_at timestamptz not null default now()
);
