ol,
ul {
  list-style: none;
  padding: 0;
}

.pair {
  display: grid;
  gap: 0.5rem;
  grid-template-columns: repeat(auto-fit, minmax(min(9.5rem, 100%), 1fr));
}

.pair .button {
  font-size: 0.9375rem;
  padding-inline: 0.25rem;
}

.pills {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
}

.pills li {
  background: var(--brand-tint);
  border-radius: 1rem;
  color: var(--brand);
  font-size: 0.8125rem;
  font-weight: 600;
  padding: 0.25rem 0.625rem;
}

.links {
  column-gap: 1.25rem;
  display: flex;
  flex-wrap: wrap;
  font-weight: 600;
}

.links > * {
  align-content: center;
  min-height: 2.75rem;
}

.credits,
.credits a {
  color: var(--quiet);
  font-size: 0.8125rem;
  font-weight: 400;
  justify-content: center;
}

.credits {
  margin-bottom: -1.5rem;
}
