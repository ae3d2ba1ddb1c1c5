create table reviews (
  id uuid primary key default gen_random_uuid(),
  -- Lists page by this, because a time in a cursor would give away the day of a visit.
  number bigint not null generated always as identity,
  venue_id text not null references venues,
  user_id uuid not null references users on delete cascade,
  food smallint not null check (food between 1 and 5),
  service smallint not null check (service between 1 and 5),
  value smallint not null check (value between 1 and 5),
  text text not null default '',
  tags text[] not null default '{}',
  status text not null default 'pending' check (status in ('pending', 'verified', 'rejected')),
  reject_reason text,
  hidden_reason text,
  counts boolean not null generated always as (status = 'verified' and hidden_reason is null) stored,
  -- A moderator doubted more than the photo, so a better photo can't pass by itself.
  doubted boolean not null default false,
  receipt_date date,
  -- The venue's calendar day when the latest photo came in.
  submitted_on date not null,
  created_at timestamptz not null
);

create index on reviews (venue_id, number) where counts;
create index on reviews (venue_id, created_at);
create index on reviews (user_id, number);

-- Kept apart from the review, so that deleting it doesn't lift the 30-day limit.
create table review_waits (
  user_id uuid not null references users on delete cascade,
  venue_id text not null references venues on delete cascade,
  ends_on date not null,
  primary key (user_id, venue_id)
);

create table receipts (
  id uuid primary key default gen_random_uuid(),
  review_id uuid not null unique references reviews on delete cascade,
  image bytea not null,
  submitted_at timestamptz(3) not null,
  attempts integer not null default 0,
  attempted_at timestamptz,
  reading jsonb,
  printed_name text,
  printed_tax_number text,
  -- Why it needs a moderator. Null until it has been judged.
  holds text[],
  decided_at timestamptz
);

-- A JPEG doesn't compress.
alter table receipts alter image set storage external;

create index on receipts (submitted_at, id) where decided_at is null;
create index on receipts (decided_at);

-- No owner, review or time of day: a fingerprint outlives them all.
create table used_receipts (
  venue_id text not null references venues on delete cascade,
  receipt_date date,
  fingerprint jsonb not null,
  usable_until date not null
);

create index on used_receipts (venue_id);
create index on used_receipts (receipt_date);

create table review_decisions (
  review_id uuid not null references reviews on delete cascade,
  editor_id uuid references users on delete set null,
  action text not null check (action in ('verify', 'reject', 'hide', 'revoke')),
  reason text,
  decided_at timestamptz not null
);

create index on review_decisions (review_id);
create index on review_decisions (editor_id);

create table star_totals (
  venue_id text primary key references venues on delete cascade,
  reviews integer not null,
  food integer not null,
  service integer not null,
  value integer not null
);

-- Triggers keep the rating, so that it also follows a deleted account's cascade. Whole stars are
-- added under the row's lock and divided as numeric, so no change is lost and 4.25 rounds up.
create function shift_star_totals(changed reviews[], direction integer) returns void
language plpgsql as $$
begin
  -- One order for all, or two accounts deleted at once could wait for each other.
  perform from venues where id in (select venue_id from unnest(changed)) order by id for no key update;

  with totals as (
    insert into star_totals as total
    select venue_id, direction * count(*), direction * sum(food), direction * sum(service), direction * sum(value)
    from unnest(changed) group by venue_id
    on conflict (venue_id) do update set
      reviews = total.reviews + excluded.reviews,
      food = total.food + excluded.food,
      service = total.service + excluded.service,
      value = total.value + excluded.value
    returning *
  )
  update venues set
    verified_count = totals.reviews,
    app_rating = case when totals.reviews >= 3
      then round((totals.food + totals.service + totals.value) / (3.0 * totals.reviews), 1) end
  from totals where venues.id = totals.venue_id;

  perform graphile_worker.add_job('confirmDinerTags', json_build_object('venueId', venue_id))
  from unnest(changed) where tags <> '{}' group by venue_id;
end $$;

create function keep_star_totals() returns trigger
language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    perform shift_star_totals(array(select added::reviews from added where counts), 1);
  elsif tg_op = 'DELETE' then
    perform shift_star_totals(array(select removed::reviews from removed where counts), -1);
  else
    if old.counts then perform shift_star_totals(array[old], -1); end if;
    if new.counts then perform shift_star_totals(array[new], 1); end if;
  end if;
  return null;
end $$;

create trigger count_added after insert on reviews referencing new table as added
  for each statement execute function keep_star_totals();
create trigger count_removed after delete on reviews referencing old table as removed
  for each statement execute function keep_star_totals();
create trigger count_changed after update on reviews
  for each row when (old.counts or new.counts) execute function keep_star_totals();
