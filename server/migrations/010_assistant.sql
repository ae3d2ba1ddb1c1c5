create table chat_messages (
  id bigint generated always as identity primary key,
  user_id uuid not null references users on delete cascade,
  role text not null check (role in ('user', 'assistant')),
  text text not null,
  venue_ids text[] not null default '{}',
  -- One for each venue id.
  reasons text[] not null default '{}',
  -- What a reply was looking for, so that a follow-up can build on it.
  wishes jsonb,
  at timestamptz not null
);

create index on chat_messages (user_id, id);
