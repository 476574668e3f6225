-- How typed text becomes queries over listings' terms.

create function private.singular(word text) returns text
language sql immutable as $$
  select case when length(word) > 3 and right(word, 1) in ('s', 'x') or word ~ '^[^aeiouy]{2}s$'
    then left(word, -1) else word end
$$;

create function private.singular_and_plurals(word text) returns text[]
language plpgsql immutable as $$
declare
  base text := private.singular(word);
begin
  if length(word) < 2 then return array[word]; end if;
  return array[word, base, base || 's'] || case
    when word like '%__aux' then array[left(word, -2) || 'l', left(word, -2) || 'il']
    when base like '%u' then array[base || 'x']
    when base ~ '..ai?l$' then array[regexp_replace(base, 'i?l$', 'ux')]
  end;
end $$;

-- The known words that are one wrong, missing, extra or swapped letter away, where either has five letters or more.
create function private.words_one_slip_from(typed text) returns text[]
language plpgsql stable as $$
declare
  with_blank text[] := private.blankings(typed);
  respelt text[];
begin
  if typed !~ '^[a-z]{4,}$' then return '{}'; end if;
  for place in 1 .. length(typed) + 1 loop
    with_blank := with_blank || overlay(typed placing '?' from place for 0);
    respelt := respelt
      || overlay(typed placing '' from place for 1)
      || overlay(typed placing reverse(substr(typed, place, 2)) from place);
  end loop;
  return array(
    select word from private.known_words
    where (private.blankings(word) && with_blank or word = any (respelt))
      and greatest(length(word), length(typed)) >= 5);
end $$;

create function private.known_among(words text[]) returns text[]
language plpgsql stable as $$
begin
  return array(select word from private.known_words where word = any (words));
end $$;

-- A few named words are found faster than a prefix.
create function private.completions(stub text) returns text[]
language plpgsql stable as $$
declare
  words text[] := array(
    select word from private.known_words where word >= stub and word < stub || '~' order by word limit 9);
begin
  return case when cardinality(words) < 9 then words else array[stub || ':*'] end;
end $$;

create function private.is_small_word(word text) returns boolean
language sql immutable as $$
  select word = any ('{a,au,aux,avec,d,dans,de,des,du,en,et,l,la,le,les,pour,sur,un,une,and,in,of,the}')
$$;

-- The spellings that a typed word may stand for. Each list includes the one before it.
create type private.sought_word as (whole text[], unfinished text[], near text[], is_optional boolean);

create function private.sought_words(typed text) returns private.sought_word[]
language plpgsql stable as $$
declare
  words text[] := private.words_of(typed);
  -- One letter more shows whether the last word was still being typed, and keeps "st" from becoming "saint".
  stub text := left(split_part(private.fold(typed || 'q'), ' ', -1), -1);
  compounds text[] := array(select unnest(private.welded_words(typed)) except select unnest(words));
  has_large_word boolean := exists (select from unnest(words) word where not private.is_small_word(word));
  word text;
  spelling text;
  sought private.sought_word;
  all_sought private.sought_word[] := '{}';
begin
  for place in 1 .. cardinality(words) loop
    word := words[place];
    sought.is_optional := has_large_word and private.is_small_word(word);
    sought.whole := private.known_among(private.singular_and_plurals(word) || array(
      select unnest(private.singular_and_plurals(compound)) from unnest(compounds) compound
      where strpos(compound, word) > 0));

    sought.unfinished := sought.whole;
    if place = cardinality(words) and stub <> '' then
      sought.unfinished := sought.unfinished || private.completions(stub);
    end if;

    sought.near := private.words_one_slip_from(word);
    if length(word) > 5 and private.singular(word) <> word then
      sought.near := sought.near || private.words_one_slip_from(private.singular(word));
    end if;
    sought.near := sought.unfinished || private.known_among(array(
      select unnest(private.singular_and_plurals(slip)) from unnest(sought.near) slip
      where not private.is_small_word(slip)));

    all_sought := all_sought || sought;
  end loop;
  return all_sought;
end $$;

-- Asks for every word in one of its spellings, within the first `fields` fields, or anywhere when that is null.
-- Null when some word has no spelling that a listing could hold.
create function private.terms_query(words private.sought_word[], spelling text, fields int, with_optional boolean)
returns text
language plpgsql immutable as $$
declare
  word private.sought_word;
  terms text[];
  term text;
  clauses text[];
begin
  foreach word in array words loop
    continue when word.is_optional and not with_optional;
    terms := '{}';
    foreach term in array case spelling when 'whole' then word.whole when 'near' then word.near else word.unfinished end
    loop
      for field in 1 .. coalesce(fields, 1) loop
        terms := array_remove(terms, coalesce(private.field_term(field + 0 * fields, term), term))
          || coalesce(private.field_term(field + 0 * fields, term), term);
      end loop;
    end loop;
    if terms = '{}' then return null; end if;
    clauses := clauses || ('(' || array_to_string(terms, '|') || ')');
  end loop;
  return array_to_string(clauses, '&');
end $$;

-- The subquery hides the words from the planner, whose guess for a list of rare ones would have it read the whole table.
create function private.holds_terms(query text) returns text
language sql immutable as $$
  select coalesce('terms @@ (select ' || quote_literal(query) || '::tsquery)', 'false')
$$;

-- `exact` and `widest` say what matches. The two lists rank the matches, best first.
create type private.text_search as (exact text, widest text, exact_ranks text[], near_ranks text[]);

create function private.read_text(typed text) returns private.text_search
language plpgsql stable as $$
declare
  words private.sought_word[] := private.sought_words(typed);
  near text := private.terms_query(words, 'near', null, false);
  near_title text := private.terms_query(words, 'near', 1, false);
  search private.text_search;
begin
  search.exact := private.terms_query(words, 'unfinished', null, false);
  search.widest := search.exact;
  if search.exact is not null then
    search.exact_ranks := array[
      private.title_term(private.words_of(typed)),
      private.terms_query(words, 'whole', 1, true),
      private.terms_query(words, 'unfinished', 1, true)];
    for fields in 1 .. 5 loop
      search.exact_ranks := search.exact_ranks || private.terms_query(words, 'unfinished', fields, false);
    end loop;
  end if;
  if near is not distinct from search.exact then return search; end if;

  -- A slip is always forgiven in a title. Elsewhere it is forgiven when the text finds little as typed, or else
  -- "conte" would bring every description that says "contre". Filters have no say, so counts agree with results.
  search.near_ranks := array[near_title];
  if exists (select from public.listings where terms @@ (select search.exact::tsquery) and end_at > now() offset 19) then
    search.widest := search.exact || '|' || near_title;
  else
    search.widest := near;
    search.near_ranks := search.near_ranks || private.terms_query(words, 'near', 5, false);
  end if;
  return search;
end $$;
