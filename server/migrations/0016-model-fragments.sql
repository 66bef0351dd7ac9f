-- The update's trigger inserts every listing again. Without this, dead rows would double the table's size.
truncate product_listings;

-- Adds to stored products the lexemes that listFragmentLexemes derives when a product is saved.
update products set search_vector = search_vector || array_to_tsvector(array(
  select '_' || suffix
  from
    unnest(tsvector_to_array(search_vector)) as lexeme,
    generate_series(2, length(lexeme) - 3) as start_index,
    substr(lexeme, start_index) as suffix
  where lexeme ~ '[0-9]' and suffix ~ '[0-9]' and suffix ~ '[a-z]'
    and suffix not in (select unnest(tsvector_to_array(search_vector)))
));
