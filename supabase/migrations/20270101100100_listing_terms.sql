-- How an event's text becomes the terms of its listing.
-- Fields are numbered as they rank: 1 title, 2 theme, 3 category, 4 town, 5 venue.
-- Every word is a term in the singular ("conte"), and again under each of these fields that holds it ("#1conte").

create function private.words_of(phrase text) returns text[]
language plpgsql immutable parallel safe as $$
begin
  return string_to_array(private.fold(phrase), ' ')::varchar(40)[];
end $$;

-- "Hip-hop" and "aujourd'hui" as they are typed without the mark.
create function private.welded_words(phrase text) returns text[]
language plpgsql immutable parallel safe as $$
begin
  return private.words_of(translate(phrase, '-‐‑''’ʼ`´', ''));
end $$;

create function private.singular(word text) returns text
language sql immutable parallel safe as $$
  select case
    when word like '___%s' or word like '__%ux' or (word like '__s' and word !~ '[aeiouy]') then left(word, -1)
    else word end
$$;

create function private.is_small_word(word text) returns boolean
language sql immutable as $$
  select word = any ('{a,au,aux,avec,d,dans,de,des,du,en,et,l,la,le,les,pour,sur,un,une,and,in,of,the}')
$$;

create function private.field_term(field int, word text) returns text
language sql immutable parallel safe as $$
  select '#' || field::text || word
$$;

-- Stands for a whole title, so that typing one in full finds it before the longer titles that contain it.
create function private.title_term(words text[]) returns text
language plpgsql immutable parallel safe as $$
begin
  return '=' || left(md5(array_to_string(array(select unnest(words) order by 1), ' ')), 12);
end $$;

create function private.category_names(category public.event_category) returns text
language sql immutable parallel safe as $$
  select category::text || ' ' || case category
    when 'party' then 'soirée fête'
    when 'dinner' then 'dîner repas'
    when 'workshop' then 'atelier'
    when 'outdoor' then 'plein air'
    when 'other' then 'autre'
    else '' end
$$;

-- Each word of an event, with the number of its field. The description has none.
create function private.listing_words(fields text[], description text) returns table (field int, word text)
language sql immutable parallel safe as $$
  select field, unnest(private.words_of(fields[field]) || private.welded_words(fields[field]))
  from generate_subscripts(fields, 1) field
  union all
  -- Prose is full of elisions, and "l'une" is not "lune": only its hyphens are welded.
  select null, unnest(private.words_of(description) || private.welded_words((
    select string_agg(chunk, ' ') from string_to_table(description, ' ') chunk where chunk like '%_-_%')))
$$;

create function private.index_text(fields text[], description text, out words text[], out terms tsvector)
language plpgsql immutable parallel safe as $$
begin
  select array_agg(word), array_to_tsvector(
    array[private.title_term(private.words_of(fields[1]))]
    || array_agg(private.singular(word))
    || array_agg(private.field_term(field, private.singular(word))) filter (where field is not null))
  into words, terms
  from private.listing_words(fields, description);
end $$;

-- Every word that a listing has ever held. It only proposes terms to look for, so a word that has gone changes nothing.
create table private.known_words (
  word text collate "C" primary key
);

-- "bal" gives "?al", "b?l" and "ba?": two words that differ by one letter share one of these.
create function private.blankings(word text) returns text[]
language plpgsql immutable parallel safe as $$
begin
  return array(select overlay(word placing '?' from place) from generate_series(1, length(word)) place);
end $$;

create index known_words_by_blanking on private.known_words using gin (private.blankings(word)) with (fastupdate = off);
