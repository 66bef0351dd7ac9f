-- A product page ranks the other offers for its item without reading the table.
drop index product_listings_by_item;
create index product_listings_by_item on product_listings (item_key) include (id, store_id, price_iqd, in_stock);

-- Every catalogue query excludes these stores.
create index stores_unapproved on stores (id) where status <> 'approved';
