/* Buttons, fields, banners, pills and icons. */

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 6px 16px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}

button:active,
.button:active {
  opacity: 0.8;
  scale: 0.985;
}

.secondary {
  border-color: var(--input-border);
  background: var(--surface);
  color: var(--text-primary);
}

.danger {
  background: var(--danger);
}

.large {
  min-height: 52px;
}

/* The second tap of a double tap can land on the page that the first one loaded. */
.banner ~ * button {
  animation: ignore-taps 500ms;
}

@keyframes ignore-taps {
  from,
  to {
    pointer-events: none;
  }
}

label {
  display: block;
  margin-bottom: 4px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
}

.field {
  position: relative;
  color: var(--primary);
}

.field::before {
  position: absolute;
  inset: 0 auto 0 14px;
  margin: auto;
}

/* iOS zooms in on a field whose text is under 16px. */
input {
  width: 100%;
  min-height: 48px;
  padding: 8px 14px 8px calc(24px + 1.25rem);
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text-primary);
  font: inherit;
  font-size: 1rem;
  scroll-margin-top: 40vh;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

::placeholder {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.field-error {
  margin-top: 4px;
  color: var(--danger);
  font-size: 0.8125rem;
}

.banner,
.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-size: 0.8125rem;
  font-weight: 600;
}

.banner {
  position: sticky;
  top: 12px;
  z-index: 1;
  box-shadow:
    0 0 0 8px var(--background),
    0 -12px 0 8px var(--background);
}

.pill {
  padding: 4px 10px;
  border: 1px solid var(--border);
  border-radius: 999px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
}

.settled {
  border-color: transparent;
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.warning {
  border-color: transparent;
  background: var(--warning-container);
  color: var(--warning);
}

.error {
  border-color: transparent;
  background: var(--danger-container);
  color: var(--danger);
}

.link {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--primary);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

.visually-hidden {
  position: absolute;
  clip-path: inset(50%);
}

[class*='icon-']::before {
  content: '';
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  background: currentColor;
  -webkit-mask: var(--icon) center / contain no-repeat;
  mask: var(--icon) center / contain no-repeat;
}

.icon-alert {
  --icon: url(icon-alert.svg);
}

.icon-calendar {
  --icon: url(icon-calendar.svg);
}

.icon-call {
  --icon: url(icon-call.svg);
}

.icon-check {
  --icon: url(icon-check.svg);
}

.icon-clock {
  --icon: url(icon-clock.svg);
}

.icon-link {
  --icon: url(icon-link.svg);
}

.icon-person {
  --icon: url(icon-person.svg);
}

.icon-pin {
  --icon: url(icon-pin.svg);
}
