-- The keyed hash of each number whose account was deleted while blocked from ordering, until it signs up again.
-- A row has no user id and no timestamp, so it does not link the number to the deleted account's orders.
create table blocked_phones (phone_hash text primary key);
