/* Cards, signup slots, drives and messages. */

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.caption,
.slots p {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.note {
  white-space: pre-line;
}

.slots li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 4px var(--slot-gap);
  margin: 0 calc(var(--slot-gap) + 2px);
  padding: 11px 0;
}

.slots li + li {
  border-top: 1px solid var(--border);
}

.slots time {
  display: grid;
  place-content: center;
  align-self: start;
  width: 2.75rem;
  height: 2.75rem;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.15;
  text-align: center;
  text-transform: uppercase;
}

.slots time b {
  font-size: 1.0625rem;
  font-weight: 800;
}

.slots div {
  flex: 1 1 5rem;
}

.slots button {
  padding-inline: 14px;
  font-size: 0.8125rem;
}

.slots .link {
  flex-basis: 100%;
  margin: 0 0 -8px calc(2.75rem + var(--slot-gap));
}

.cancelled h2,
.cancelled h3,
.cancelled .route,
.cancelled .route span {
  color: var(--text-secondary);
  text-decoration: line-through;
}

.padded {
  padding: 16px;
}

.heading,
.message h2 {
  font-size: 1.0625rem;
  font-weight: 800;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

.route li {
  position: relative;
  display: flex;
  gap: 10px;
}

/* A time moves to the next line whole. */
.route span {
  display: inline-block;
}

.route li::before {
  color: var(--primary);
}

.route li:first-child {
  padding-bottom: 18px;
}

.route li:first-child::after {
  content: '';
  position: absolute;
  inset: 1.5rem auto 4px calc(0.625rem - 1px);
  border-left: 2px solid var(--border);
}

.section {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.section .link:last-child {
  margin-bottom: -8px;
}

.answers {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
}

.answers > * {
  flex: 1 1 6.5rem;
}

.answers [open] {
  flex-basis: 100%;
}

.answers summary {
  display: flex;
}

[open] .when-closed,
details:not([open]) .when-open {
  display: none;
}

.answers .stack {
  margin-top: 12px;
  padding: 14px;
  border-radius: 12px;
}

.message {
  padding: 16px 8px 8px;
  text-align: center;
}

.message h2 {
  font-size: 1.375rem;
  line-height: 1.27;
  text-wrap: balance;
}

.message p {
  text-wrap: balance;
  color: var(--text-secondary);
}

.badge {
  display: grid;
  place-content: center;
  align-self: center;
  width: 4rem;
  height: 4rem;
  border-radius: 50%;
}

.badge::before {
  scale: 1.4;
}

.invite-code {
  padding: 12px;
  border-radius: 12px;
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: 0.12em;
  text-align: center;
  -webkit-user-select: all;
  user-select: all;
}
