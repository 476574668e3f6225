-- How an event's text becomes the terms of its listing.
-- Fields are numbered as they rank: 1 title, 2 theme, 3 category, 4 town, 5 venue.
-- Every word is a term as it stands ("jazz"), and again under each of these fields that holds it ("#1jazz").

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

create function private.listing_terms(fields text[], description text) returns tsvector
language plpgsql immutable parallel safe as $$
begin
  return array_to_tsvector(
    private.title_term(private.words_of(fields[1]))
    || array(
      select unnest(array[word, private.field_term(field, word)])
      from generate_subscripts(fields, 1) field,
        unnest(private.words_of(fields[field]) || private.welded_words(fields[field])) word)
    || private.words_of(description)
    -- Prose is full of elisions, and "l'une" is not "lune": only its hyphens are welded.
    || private.welded_words((
      select string_agg(chunk, ' ') from string_to_table(description, ' ') chunk where chunk like '%_-_%')));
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
