/* Fonts, theme and page frame. The colors and sizes are those of the app's src/theme. */

@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url(poppins-400.woff2);
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url(poppins-600.woff2);
}

@font-face {
  font-family: Poppins;
  font-weight: 800;
  font-display: swap;
  src: url(poppins-800.woff2);
}

:root {
  color-scheme: light dark;
  --background: #f4f8f6;
  --surface: #fff;
  --border: #cbe4df;
  --input-border: #6f948e;
  --text-primary: #12302c;
  --text-secondary: #4a635f;
  --primary: #0b7a6d;
  --on-primary: #fff;
  --primary-container: #d6efea;
  --on-primary-container: #08544b;
  --warning: #864900;
  --warning-container: #ffefd2;
  --danger: #b3261e;
  --danger-container: #fde8e6;
  --screen-margin: 20px;
  --slot-gap: 12px;
  --sky: #ffd9b8;
  --artwork: url(hero-day.svg);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #061210;
    --surface: #0e211e;
    --border: #1f403b;
    --input-border: #55807a;
    --text-primary: #f0f7f5;
    --text-secondary: #a5bfba;
    --primary: #45cdb9;
    --on-primary: #04211d;
    --primary-container: #153a35;
    --on-primary-container: #9fe6da;
    --warning: #ffc46b;
    --warning-container: #33260e;
    --danger: #ff9c93;
    --danger-container: #3a1815;
    --sky: #071826;
    --artwork: url(hero-night.svg);
  }
}

*,
::before {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: var(--background);
  -webkit-text-size-adjust: 100%;
}

body {
  max-width: 32.5rem;
  margin: 0 auto;
  color: var(--text-primary);
  font-family: Poppins, system-ui, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.47;
  overflow-wrap: anywhere;
}

/* The scenery fills the bottom padding, so a title of any length stays on the sky. */
header {
  padding: 28px var(--screen-margin) 43%;
  background: var(--sky) var(--artwork) bottom / 100% auto no-repeat;
}

header p {
  font-size: 0.8125rem;
  font-weight: 600;
}

h1 {
  font-size: clamp(1.5rem, 7.7vw, 1.875rem);
  font-weight: 800;
  line-height: 1.27;
}

main {
  margin-top: -24px;
  padding: 20px var(--screen-margin) 0;
  border-radius: 24px 24px 0 0;
  background: var(--background);
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

footer {
  padding: 28px 20px 32px;
  background: var(--background);
  text-align: center;
}

h2,
b {
  font-size: inherit;
  font-weight: 600;
}

ul {
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

/* Keeps the row that a form returns to clear of the sticky banner. */
:target {
  scroll-margin-top: 40vh;
}

@media (max-width: 22rem) {
  :root {
    --screen-margin: 12px;
    --slot-gap: 8px;
  }
}

@media (min-width: 36rem) {
  html {
    background: var(--primary-container);
  }

  body {
    margin-block: 32px;
    border-radius: 24px;
    overflow: clip;
  }
}
