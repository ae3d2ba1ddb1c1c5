.photo {
  aspect-ratio: 16 / 9;
  background: var(--brand-tint);
  border-radius: 0.75rem;
  object-fit: cover;
  width: 100%;
}

.rating {
  align-content: center;
  background: var(--page);
  border-radius: 0.75rem;
  color: var(--quiet);
  display: grid;
  font-size: 0.8125rem;
  padding: 0.625rem 0.75rem;
}

.rating b {
  color: var(--ink);
  font-size: 1.5rem;
  line-height: 1.25;
}

.rating.verified,
.rating.verified b {
  background: var(--verified-tint);
  color: var(--verified);
}

.perk {
  background: var(--perk-tint);
  border-radius: 1rem;
  color: var(--perk);
  font-weight: 700;
  padding: 0.875rem 1rem;
}

.open {
  color: var(--verified);
}

.closed {
  color: var(--danger);
}

.week {
  display: grid;
  font-size: 0.9375rem;
  gap: 0.25rem 1rem;
  grid-template-columns: max-content 1fr;
}

.week dd {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.week :is(dt, dd):first-of-type {
  font-weight: 700;
}

.card .links {
  margin-block: -0.5rem;
}
