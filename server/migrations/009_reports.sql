create table reports (
  id uuid primary key default gen_random_uuid(),
  number bigint not null generated always as identity,
  reporter_id uuid not null references users on delete cascade,
  review_id uuid references reviews on delete cascade,
  route_id uuid references routes on delete cascade,
  subject_id uuid not null generated always as (coalesce(review_id, route_id)) stored,
  reason text not null,
  note text not null,
  created_at timestamptz not null,
  -- What an editor did about it. Null while it waits.
  action text check (action in ('dismiss', 'hide', 'revoke', 'withdraw')),
  editor_id uuid references users on delete set null,
  decided_at timestamptz,
  check (num_nonnulls(review_id, route_id) = 1)
);

create unique index on reports (subject_id, reporter_id) where action is null;
create index on reports (number) where action is null;
create index on reports (reporter_id);
create index on reports (review_id);
create index on reports (route_id);
create index on reports (editor_id);

create table blocks (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now(),
  unique (user_id, blocked_id)
);

create index on blocks (blocked_id);
