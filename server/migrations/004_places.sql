-- The squares that the place provider is asked about. One that proves too full is split in four.
create table place_areas (
  root text not null,
  path text not null,
  point cube not null,
  radius_meters float8 not null,
  is_split boolean not null default false,
  first_wanted_at timestamptz,
  fetched_at timestamptz,
  -- Keeps other workers off, and lapses if the one at work fails or is killed.
  held_until timestamptz not null default '-infinity',
  primary key (root, path)
);

create table place_photos (
  key text primary key,
  venue_id text not null references venues on delete cascade,
  image bytea not null,
  fetched_at timestamptz not null
);

create index on place_photos (venue_id);
create index on place_photos (fetched_at);

-- No process makes this kind of call for a while after the provider failed one.
create table place_pauses (
  kind text primary key,
  ends_at timestamptz not null
);
