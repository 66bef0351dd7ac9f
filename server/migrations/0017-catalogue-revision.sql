-- The sum of the tokens is the catalogue's revision. Every write to the catalogue replaces one token, in its own
-- transaction. Tokens are random, so a database restored from a backup does not repeat later revisions.
create table catalogue_revision_slots (
  id integer generated always as identity primary key,
  token bigint not null default (random() * 1e15)::bigint
);

insert into catalogue_revision_slots default values;

-- A writer takes a slot that no other transaction has locked, or adds one, so writers never wait for each other.
create function change_catalogue_revision() returns trigger
language plpgsql as $$
begin
  update catalogue_revision_slots set token = default
  where id = (select id from catalogue_revision_slots limit 1 for update skip locked);
  if not found then
    insert into catalogue_revision_slots default values;
  end if;
  return null;
end
$$;

create trigger products_change_revision after insert or update or delete on products
for each statement execute function change_catalogue_revision();

create trigger stores_change_revision after insert or update or delete on stores
for each statement execute function change_catalogue_revision();

create trigger search_words_change_revision after insert or update or delete on search_words
for each statement execute function change_catalogue_revision();
