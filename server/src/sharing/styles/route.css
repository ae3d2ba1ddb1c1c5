.sketch {
  background: radial-gradient(var(--line) 1px, transparent 1.5px) center / 1rem
    1rem var(--page);
  border-radius: 0.75rem;
  width: 100%;
}

.sketch .path {
  stroke: var(--brand);
}

.start {
  align-items: end;
  border-bottom: 1px solid var(--line);
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
  padding-bottom: 1rem;
}

.start > * {
  flex: 1 1 auto;
}

.start label {
  color: var(--quiet);
  display: grid;
  font-size: 0.8125rem;
  font-weight: 600;
  gap: 0.125rem;
}

.start :is(select, input, button) {
  border-radius: 0.625rem;
  height: 2.75rem;
  padding: 0 0.625rem;
}

.start :is(select, input) {
  background: var(--page);
  border: 1px solid #848bab;
  color: var(--ink);
  font:
    1rem system-ui,
    sans-serif;
  padding: 0 0.25rem;
}

.stop {
  column-gap: 0.625rem;
  display: grid;
  grid-template-columns: 2.875rem 1.875rem minmax(0, 1fr);
}

.time,
.number {
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  height: 1.875rem;
  line-height: 1.875rem;
  margin-top: 0.375rem;
  white-space: nowrap;
}

.number {
  background: var(--gradient);
  border-radius: 50%;
  color: #fff;
  text-align: center;
}

.spoilt .number {
  background: #9a5b00;
}

.stop a {
  color: inherit;
  display: grid;
  min-height: 2.75rem;
  text-decoration: none;
}

.stop a:is(:hover, :active) b {
  text-decoration: underline;
}

.stop strong {
  color: var(--perk);
  font-size: 0.875rem;
}

.leg {
  border-left: 2px dotted #848bab;
  color: var(--quiet);
  font-size: 0.875rem;
  margin-left: 4.375rem;
  padding-left: 1.5rem;
}

.leg summary {
  align-items: center;
  column-gap: 0.5rem;
  cursor: pointer;
  display: flex;
  flex-wrap: wrap;
  min-height: 2.75rem;
  padding-block: 0.5rem;
}

.leg summary::-webkit-details-marker {
  display: none;
}

.leg summary b {
  color: var(--brand);
  font-weight: 600;
}

.leg summary b::after {
  border: solid;
  border-width: 0 2px 2px 0;
  content: "";
  display: inline-block;
  margin-left: 0.375rem;
  padding: 0.15rem;
  transform: translateY(-0.2rem) rotate(45deg);
}

.leg[open] summary b::after {
  transform: rotate(225deg);
}

.leg li {
  border-top: 1px solid var(--line);
  color: var(--ink);
  display: flex;
  gap: 0.75rem;
  justify-content: space-between;
  padding: 0.5rem 0;
}

.leg li span {
  color: var(--quiet);
  white-space: nowrap;
}
