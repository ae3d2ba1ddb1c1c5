create table member_businesses (
  id uuid primary key default gen_random_uuid(),
  join_number bigint not null unique generated always as identity,
  venue_id text not null unique references venues,
  perk_text text not null,
  perk_limit_per_day integer not null check (perk_limit_per_day > 0),
  active boolean not null default true,
  joined_at timestamptz not null
);

create index on member_businesses (joined_at);

create index venues_with_perks on venues using gist (point) where perk is not null and status <> 'closed_for_good';

create index member_words on venues (id) include (search_text) where perk is not null;

alter table users
  add foreign key (staff_business_id) references member_businesses,
  add column alerts_since timestamptz;

create index on users (staff_business_id) where staff_business_id is not null;

create table redemptions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  business_id uuid not null references member_businesses,
  staff_id uuid references users on delete set null,
  -- The signature of the card's token: a token is spent by being here.
  token_signature bytea not null unique,
  scan_id uuid,
  -- As it was that day, whatever the perk says now.
  perk_text text not null,
  venue_day date not null,
  at timestamptz not null
);

create index on redemptions (user_id, at, id);

create index on redemptions (business_id, venue_day, user_id);

create index on redemptions (business_id, venue_day, at, id);

create index on redemptions (staff_id);
