-- Unlike PostGIS, cube ships with PostgreSQL and needs no superuser.
create extension if not exists cube;

-- Meters from the earth's centre: no seam at the antimeridian or the poles.
-- It is a micrometre thick because cube splits pages of bare points badly: a row of them along
-- one street would cost several index pages each.
create function earth_point(lat float8, lng float8) returns cube
immutable parallel safe
return cube_enlarge(cube(array[
  6371008.7714 * cos(radians(lat)) * cos(radians(lng)),
  6371008.7714 * cos(radians(lat)) * sin(radians(lng)),
  6371008.7714 * sin(radians(lat))
]), 0.5e-6, 3);

-- One bit for each label. Labels share bits, so a mask can only rule a venue out, but it does so quickly.
-- In plain SQL it would be planned again for every search.
create function label_mask(labels text[]) returns bigint
language plpgsql immutable strict parallel safe as $$
declare
  label text;
  mask bigint := 0;
begin
  foreach label in array labels loop
    mask := mask | (1::bigint << (hashtext(label) & 63));
  end loop;
  return mask;
end $$;

-- 2 for vegan, 1 for only vegetarian, else 0.
create function diet_rank(tags text[]) returns integer
immutable parallel safe
return case when 'vegan' = any(tags) then 2 when 'vegetarian' = any(tags) then 1 else 0 end;

-- The first letters of some labels, as numbers, from the lowest to the highest.
create function initials(labels text[]) returns int4range
immutable parallel safe
return (select int4range(coalesce(min(ascii(label)), 0), coalesce(max(ascii(label)), 0), '[]') from unnest(labels) as label);

create table cities (
  id integer primary key generated always as identity,
  name text not null,
  folded_name text not null,
  country text not null,
  unique (folded_name, country)
);

-- What people can centre a search on: each city, and its districts.
create table districts (
  id text primary key,
  city_id integer not null references cities,
  kind text not null check (kind in ('city', 'district')),
  name text not null,
  search_text text not null,
  lat float8 not null,
  lng float8 not null,
  point cube not null generated always as (earth_point(lat, lng)) stored,
  reach_meters integer not null,
  venue_count integer not null
);

create index on districts using gist (point);

-- Built from venue_facts, except for the columns that reviews and perks keep.
create table venues (
  id text primary key,
  key bigint not null unique generated always as identity,
  name text not null,
  lat float8 not null,
  lng float8 not null,
  point cube not null generated always as (earth_point(lat, lng)) stored,
  kind text not null,
  status text not null check (status in ('open', 'closed_for_now', 'closed_for_good')),
  listed boolean not null,
  address text,
  district text,
  city text,
  country text,
  time_zone text not null,
  cuisine text[] not null,
  price_level smallint check (price_level between 1 and 4),
  atmosphere text[] not null,
  tags text[] not null,
  external_rating float8,
  external_rating_count integer,
  phone text,
  tax_number text,
  receipt_names text[] not null,
  fetched_at timestamptz not null,
  -- Most of the venue as the API gives it. One value reads faster than thirty.
  card json not null,

  -- A strip of latitude, about 280 m wide.
  band integer not null generated always as (floor(lat * 400)) stored,
  cuisine_from smallint not null generated always as (lower(initials(cuisine))) stored,
  cuisine_before smallint not null generated always as (upper(initials(cuisine))) stored,
  labels bigint not null generated always as (label_mask(cuisine || tags || atmosphere)) stored,
  search_text text not null,
  -- opening_hours on the venue's clock: minutes since Monday, then minutes since 1970.
  open_weekly int4multirange,
  exception_days int4multirange,
  open_exceptionally int4multirange,

  app_rating float8,
  verified_count integer not null default 0,
  perk text,

  -- Zero for unknown, because a null in an index row makes all of that row slower to read.
  price_key smallint not null generated always as (coalesce(price_level, 0)) stored,
  app_tenths smallint not null generated always as (coalesce(app_rating * 10, 0)) stored,
  external_tenths smallint not null generated always as (coalesce(external_rating * 10, 0)) stored
);

-- A circle is a run of longitudes in each of a few bands. The index holds what a search filters
-- and sorts on, so that only a page's own rows are read from the table.
create index venues_by_band on venues (band, lng, price_key, diet_rank(tags), cuisine_from, cuisine_before)
  include (app_tenths, external_tenths, key, labels, lat, point, cuisine, atmosphere, tags)
  where listed;

create index venues_top_rated
  on venues (band, lng, price_key, diet_rank(tags), cuisine_from, cuisine_before, app_tenths, external_tenths)
  include (key, labels, point, cuisine, atmosphere, tags)
  where listed and greatest(app_tenths, external_tenths) >= 45;

-- The same with words and hours, which make it take twice as long to scan.
create index venues_by_band_in_full on venues (band, lng)
  include (key, labels, lat, listed, point, price_key, app_tenths, external_tenths, cuisine, atmosphere,
    tags, kind, search_text, time_zone, open_weekly, exception_days, open_exceptionally);

create index on venues using gist (point);

create table venue_facts (
  source text not null check (source in ('import', 'provider', 'diners', 'editors')),
  source_id text not null,
  venue_id text not null references venues on delete cascade deferrable initially deferred,
  facts jsonb not null,
  recorded_at timestamptz not null,
  primary key (source, source_id),
  unique (venue_id, source)
);

create index on venue_facts (recorded_at) where source = 'provider';

create index on venue_facts ((facts ->> 'hoursDueOn')) where facts ->> 'hoursDueOn' is not null;

create index on venue_facts ((facts ->> 'cityId')) where source = 'import';
