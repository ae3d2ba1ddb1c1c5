create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text,
  role text not null default 'diner' check (role in ('diner', 'staff', 'editor')),
  staff_business_id uuid,
  member_alerts boolean not null default false,
  push_endpoint text,
  created_at timestamptz not null default now()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);

create index on sessions (user_id);

-- A code with a user confirms that user's new address. One without signs in.
create table mailed_codes (
  id bigint primary key generated always as identity,
  email_hash bytea not null,
  user_id uuid references users on delete cascade,
  code_hash bytea not null,
  link_hash bytea not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create index on mailed_codes (email_hash);

create table identities (
  provider text not null,
  subject text not null,
  user_id uuid not null references users on delete cascade,
  sealed_refresh_token text,
  primary key (provider, subject)
);

create index on identities (user_id);

-- One-use steps of a sign-in with Apple or Google.
create table sign_in_tickets (
  hash bytea primary key,
  user_id uuid references users on delete cascade,
  contents jsonb not null,
  expires_at timestamptz not null
);

create table preferences (
  user_id uuid primary key references users on delete cascade,
  tags text[] not null,
  cuisines text[] not null,
  budget smallint check (budget between 1 and 4),
  radius_km double precision not null
);
