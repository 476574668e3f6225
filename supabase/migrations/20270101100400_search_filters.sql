-- What a caller may ask for, checked and typed. The attributes are spelt as the keys of the JSON.

create type private.search_filters as (
  "text" text, "from" date, "to" date, "when" text, "maxPriceCents" int, "ageMin" int, "ageMax" int,
  "categories" public.event_category[], "themeId" uuid, "organiserId" uuid, "featured" boolean, "bookable" boolean,
  "notStarted" boolean, "publishedAfter" timestamptz, "sort" text
);

create function private.read_filters(given jsonb) returns private.search_filters
language plpgsql stable as $$
declare
  filters private.search_filters;
begin
  filters := jsonb_populate_record(filters, nullif(given, 'null'));
  if jsonb_typeof(given -> 'text') not in ('string', 'null')
    or length(filters."text") > 200
    or given ->> 'from' !~ '^\d{4}-\d\d-\d\d$'
    or given ->> 'to' !~ '^\d{4}-\d\d-\d\d$'
    or filters."from" > filters."to"
    or filters."when" not in ('tonight', 'weekend', 'week')
    or least(filters."maxPriceCents", filters."ageMin", filters."ageMax") < 0
    or filters."ageMin" > filters."ageMax"
    or cardinality(filters."categories") > 20
    or not filters."categories" <@ enum_range(null::public.event_category)
    or filters."sort" not in ('relevance', 'date', 'distance', 'price')
  then
    raise data_exception;
  end if;
  filters."text" := nullif(btrim(normalize(filters."text", nfkc), E' \t\r\n'), '');
  filters."categories" := nullif(filters."categories", '{}');
  return filters;
exception when data_exception or program_limit_exceeded then
  perform private.refuse('invalid_input');
end $$;

-- Without a radius the point only gives distances.
create type private.search_place as ("lat" float8, "lng" float8, "radiusKm" float8);

create function private.read_place(given jsonb) returns private.search_place
language plpgsql stable as $$
declare
  place private.search_place;
begin
  place := jsonb_populate_record(place, nullif(given, 'null'));
  if (place.lat is null) <> (place.lng is null)
    or abs(place.lat) > 90
    or abs(place.lng) > 180
    or place."radiusKm" not between 0.01 and 20000
    or (place."radiusKm" is not null and place.lat is null)
  then
    raise data_exception;
  end if;
  return (round(place.lat::numeric, 6), round(place.lng::numeric, 6), place."radiusKm")::private.search_place;
exception when data_exception then
  perform private.refuse('invalid_input');
end $$;
