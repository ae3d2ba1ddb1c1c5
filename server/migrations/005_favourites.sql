create table favourites (
  user_id uuid not null references users on delete cascade,
  venue_id text not null references venues on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, venue_id)
);

create index on favourites (venue_id);
