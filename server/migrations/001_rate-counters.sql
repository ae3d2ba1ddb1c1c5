create table rate_counters (
  key bytea primary key,
  used integer not null,
  resets_at timestamptz not null
);
