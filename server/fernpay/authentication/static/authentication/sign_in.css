/* The sign-in and security pages. Their tokens are in core/consoles/theme.css. */

:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100vh;
  background: var(--background);
  color: var(--text-secondary);
  font:
    15px/21px Inter,
    sans-serif;

  @media (width >= 56rem) {
    grid-template: 1fr / 2fr 3fr;
  }
}

header {
  position: relative;
  padding: 24px;
  background: var(--brand);
  color: var(--on-brand);
  font: 600 26px/34px var(--title-font);

  p {
    display: none;
  }

  @media (width >= 56rem) {
    padding: 48px;

    p {
      display: block;
      margin-top: 64px;
      font-size: 38px;
      line-height: 46px;
    }

    &::before {
      position: absolute;
      background: url('../core/fern.svg') right -80px bottom -70px / 480px no-repeat;
      content: '';
      inset: 0;
      opacity: 0.14;
    }
  }
}

.brand {
  display: flex;
  gap: 10px;

  img {
    width: 34px;
  }
}

main,
form {
  display: grid;
  gap: 16px;
}

main {
  place-self: center;
  width: min(100%, 460px);
  padding: 24px;
}

h1,
h2 {
  color: var(--text);
  font: 600 26px/34px var(--title-font);
}

h2 {
  font-size: 17px;
}

section {
  padding: 16px 20px 20px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);

  .button {
    margin-top: 12px;
  }
}

hr {
  display: none;
}

footer {
  display: flex;
  justify-content: space-between;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

label {
  display: block;
  margin-bottom: 6px;
  color: var(--text);
  font-weight: 600;
}

input {
  width: 100%;
  padding: 14px;
  border: 1px solid var(--text-secondary);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;

  /* django-allauth's placeholders repeat the labels. */
  &::placeholder {
    color: transparent;
  }

  &[readonly] {
    border-color: var(--border);
    background: var(--surface-variant);
    font-family: monospace;
  }
}

:focus-visible {
  outline: 2px solid var(--chart);
  outline-offset: 1px;
}

a,
.text-button {
  justify-self: start;
  padding: 0;
  border: 0;
  background: none;
  color: var(--link);
  cursor: pointer;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
}

.button {
  display: inline-block;
  justify-self: stretch;
  padding: 15px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  cursor: pointer;
  font: inherit;
  font-weight: 600;
  text-align: center;

  &:hover {
    opacity: 0.9;
  }

  &.secondary {
    border: 1px solid var(--border);
    background: var(--surface-variant);
    color: var(--link);
  }
}

.message {
  padding: 12px 16px;
  border-radius: 14px;
}

.errorlist {
  padding: 6px 0 0;
  color: var(--danger);
  font-size: 13px;
  list-style: none;
}

.recovery-codes {
  padding: 16px;
  border-radius: 12px;
  background: var(--surface-variant);
  color: var(--text);
  columns: 2;
  font: 17px/30px monospace;
  list-style: none;
  text-align: center;
}

/* Scanners need a light ground in both themes. */
.qr-code {
  justify-self: center;
  width: 190px;
  border-radius: 12px;
  background: white;
}
