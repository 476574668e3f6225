-- A GIN index returns row addresses only, so counting or filtering the matches of a term reads one page of
-- public.listings per match. For the most frequent terms, private.postings avoids that with index-only scans.

-- The terms that have postings. They decide how fast a search is, never what it returns.
create table private.frequent_terms (
  term text collate "C" primary key,
  -- The fraction of listings that contained the word when the term was added.
  frequency real not null
);

-- One row for each frequent term of each listing, with the columns that filters read.
create view private.expected_postings as
select term, id, organiser_id, theme_id, start_at, end_at, local_start, local_end, published_at, lat, lng, category,
  price_cents, last_day, age_min, age_max, featured, time_zone
from private.frequent_terms join public.listings on terms @@ term::tsquery;

-- Index-only scans need an up-to-date visibility map, hence the low vacuum thresholds.
create table private.postings (like private.expected_postings)
  with (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01);

create index postings_by_date on private.postings (
  term, start_at, id, end_at, local_start, lat, lng, category, price_cents, last_day, age_min, age_max
) include (local_end, published_at, theme_id, organiser_id, featured, time_zone);
create index postings_by_latitude on private.postings (term, lat, lng);

-- Lets one query read a frequent term from postings and its other terms from listings. The planner reduces
-- `case when is_posting …` to one condition per branch, and runs the `terms` subquery only if that column is read.
create view private.postings_and_listings as
select true as is_posting, (select terms from public.listings where id = postings.id), * from private.postings
union all
select false, terms, null, id, organiser_id, theme_id, start_at, end_at, local_start, local_end, published_at, lat, lng,
  category, price_cents, last_day, age_min, age_max, featured, time_zone
from public.listings;

create function private.insert_postings() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into private.postings select * from private.expected_postings where id = new.id;
  return null;
end $$;

create function private.delete_postings() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  delete from private.postings where term = any (tsvector_to_array(old.terms)) and start_at = old.start_at and id = old.id;
  return null;
end $$;

-- There is no update trigger, because private.refresh_listings deletes and reinserts a listing that changes.
create trigger insert_postings after insert on public.listings for each row execute function private.insert_postings();
create trigger delete_postings after delete on public.listings for each row execute function private.delete_postings();

-- Both functions lock out writes to listings, so that no trigger runs with an outdated list of terms.
create function private.add_frequent_word(word text, frequency real) returns void
language plpgsql as $$
declare
  added_term text;
begin
  lock table public.listings in share row exclusive mode;
  foreach added_term in array array[word, private.field_term(1, word)] loop
    insert into private.frequent_terms values (added_term, frequency) on conflict do nothing;
    if found then insert into private.postings select * from private.expected_postings where term = added_term; end if;
  end loop;
end $$;

create function private.remove_frequent_word(word text) returns void
language plpgsql as $$
begin
  lock table public.listings in share row exclusive mode;
  delete from private.frequent_terms where term in (word, private.field_term(1, word));
  delete from private.postings where term in (word, private.field_term(1, word));
end $$;

-- Word frequencies as ANALYZE last estimated them. Stop words are excluded: they would add half as many postings again.
create view private.word_statistics as
select word, frequency, frequency * reltuples as listing_count
from pg_catalog.pg_stats, pg_catalog.pg_class,
  unnest(most_common_elems::text::text[], most_common_elem_freqs) element (word, frequency)
where (schemaname, tablename, attname) = ('public', 'listings', 'terms') and pg_class.oid = 'public.listings'::regclass
  and word ~ '^\w' and not private.is_small_word(word)
  and ts_lexize('french_stem', word) <> '{}' and ts_lexize('french_stem', word || 's') <> '{}';

-- A scheduled chore. Adds or removes one word and returns 1, or returns 0 when private.frequent_terms is up to date.
-- A word is removed only below half of min_frequency, so that sampling error does not add and remove it repeatedly.
create function public.refresh_frequent_terms() returns int
language plpgsql security definer set search_path = '' set jit = off set work_mem = '16MB' as $$
declare
  min_frequency constant real := 0.02;
  min_listing_count constant int := 1000;
  obsolete_word text;
  missing private.word_statistics;
begin
  select term into obsolete_word from private.frequent_terms
  where term ~ '^\w' and term not in (select word from private.word_statistics where frequency >= min_frequency / 2);
  if found then
    perform private.remove_frequent_word(obsolete_word);
    return 1;
  end if;

  select * into missing from private.word_statistics
  where frequency >= min_frequency and listing_count >= min_listing_count
    and word not in (select term from private.frequent_terms)
  order by frequency limit 1;
  if not found then return 0; end if;
  perform private.add_frequent_word(missing.word, missing.frequency);
  return 1;
end $$;

grant execute on function public.refresh_frequent_terms to service_role;
