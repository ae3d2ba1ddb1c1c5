:root {
  color-scheme: light dark;
  --gradient: linear-gradient(100deg, #4353d9, #0f76b8);
  --page: #f4f5fa;
  --card: #fff;
  --ink: #232b55;
  --quiet: #5b6280;
  --line: #d5d9e8;
  --brand: #4353d9;
  --brand-tint: #eceefd;
  --verified: #0a7550;
  --verified-tint: #e2f6ee;
  --perk: #7d4a00;
  --perk-tint: #fff3d6;
  --danger: #c62f4b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0f1226;
    --card: #1a1f3a;
    --ink: #f4f5fa;
    --quiet: #aeb4d1;
    --line: #3a4168;
    --brand: #a9b3ff;
    --brand-tint: #2a3170;
    --verified: #6eddb1;
    --verified-tint: #12392f;
    --perk: #f5c96b;
    --perk-tint: #3e3015;
    --danger: #ff97a8;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--ink);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--brand);
}

:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 2px;
}

header {
  background: var(--gradient);
  color: #fff;
  padding: 0.5rem 0 3.5rem;
}

header > div,
main,
footer {
  margin: 0 auto;
  max-width: 38rem;
  padding: 0 1rem;
}

header a {
  color: inherit;
  display: inline-block;
  font-weight: 700;
  letter-spacing: 0.02em;
  line-height: 2.75rem;
  outline-color: #fff;
  text-decoration: none;
}

h1 {
  font-size: 1.75rem;
  letter-spacing: -0.02em;
  line-height: 1.2;
  margin: 0.75rem 0 0.25rem;
}

h2 {
  color: var(--quiet);
  font-size: 0.8125rem;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

main,
.card,
form {
  display: grid;
  gap: 0.75rem;
  grid-template-columns: minmax(0, 1fr);
}

main {
  margin-top: -2.25rem;
}

.card {
  background: var(--card);
  border-radius: 1rem;
  box-shadow: 0 2px 10px #10132a14;
  padding: 1rem;
}

.button {
  background: var(--gradient);
  border: 0;
  border-radius: 0.75rem;
  color: #fff;
  cursor: pointer;
  display: block;
  font: inherit;
  font-weight: 700;
  padding: 0.8125rem 1rem;
  text-align: center;
  text-decoration: none;
}

.button.secondary {
  background: var(--card);
  box-shadow: inset 0 0 0 1px var(--brand);
  color: var(--brand);
}

.button:active,
summary:active {
  opacity: 0.75;
}

.quiet,
footer {
  color: var(--quiet);
  font-size: 0.875rem;
}

footer {
  padding-block: 1.5rem 2rem;
  text-align: center;
}
