create table routes (
  id uuid primary key,
  -- A curated route belongs to the editors together, so it outlives any one account.
  owner_id uuid references users on delete cascade,
  curated boolean not null generated always as (owner_id is null) stored,
  title text not null,
  theme text not null,
  district text not null,
  folded_district text not null,
  mode text not null check (mode in ('walk', 'drive')),
  visibility text not null check (visibility in ('private', 'link', 'community')),
  share_slug text unique,
  withdrawn boolean not null default false,
  start_time text,
  stops jsonb not null,
  start_point cube not null,
  legs jsonb not null,
  bypasses jsonb not null default '[]',
  total_meters integer not null,
  total_seconds integer not null,
  duration_seconds integer not null,
  revision integer not null default 1,
  -- The revision that last changed the visibility.
  visibility_revision integer not null default 1,
  last_chain_id text,
  -- Digests of the latest saves, by which a retried one is known.
  recent_saves text[] not null default '{}',
  updated_at timestamptz not null,
  check ((visibility = 'private') = (share_slug is null)),
  check (owner_id is not null or visibility = 'community'),
  check (not withdrawn or visibility = 'private')
);

create index on routes (owner_id, updated_at, id);

create index on routes using gist (start_point) where curated;

create index on routes using gist (start_point) where visibility = 'community' and not curated;

create index on routes (folded_district) where visibility = 'community';

create table route_progress (
  user_id uuid not null references users on delete cascade,
  route_id uuid not null references routes on delete cascade,
  -- Venues, not positions, so that a visit survives a new order of stops.
  visited_venue_ids text[] not null,
  started_at timestamptz not null,
  primary key (user_id, route_id)
);

create index on route_progress (route_id);
