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
  created_at timestamptz not null
);

create index on sessions (user_id);
