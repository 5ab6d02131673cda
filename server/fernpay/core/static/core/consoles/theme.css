/* Design tokens, and the changes to django-unfold. These rules are in no cascade layer, so they
   take precedence over its utility classes. */

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/Poppins-SemiBold.woff2') format('woff2');
}

:root {
  color-scheme: light;
  --background: light-dark(#f4f7f4, #0b1220);
  --surface: light-dark(#ffffff, #131d2e);
  --surface-variant: light-dark(#edf6ee, #1a2a38);
  --border: light-dark(#dce8df, #243247);
  --text: light-dark(#0f172a, #e6eef3);
  --text-secondary: light-dark(#526b5d, #94a3b8);
  --primary: light-dark(#033921, #6ee7b7);
  --on-primary: light-dark(#ffffff, #032417);
  --link: light-dark(#075331, #6ee7b7);
  --danger: light-dark(#991b1b, #fca5a5);
  --chart: light-dark(#087347, #34d399);
  --brand: light-dark(#033921, #07472c);
  --on-brand: #ffffff;
  --on-brand-secondary: #cbe8d6;
  --card-radius: 18px;
  --title-font: Poppins, Inter, sans-serif;
}

:root.dark {
  color-scheme: dark;
  --color-primary-500: #6ee7b7;
  --color-primary-600: #0b8655;
}

.tone-success {
  background: light-dark(#d1fae5, #0c3b2c);
  color: light-dark(#065f46, #6ee7b7);
}

.tone-warning {
  background: light-dark(#fef3c7, #422c0b);
  color: light-dark(#92400e, #fcd34d);
}

.tone-danger {
  background: light-dark(#fee2e2, #461a1f);
  color: var(--danger);
}

.tone-info {
  background: light-dark(#dbeafe, #172f5c);
  color: light-dark(#1e40af, #93c5fd);
}

.tone-neutral {
  background: light-dark(#f1f5f9, #243247);
  color: light-dark(#475569, #cbd5e1);
}

.bg-primary-600 {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}

.shadow-xs {
  box-shadow: none;
}

#main {
  padding-bottom: 16px;
  background: var(--background);

  @media (width >= 64rem) {
    padding-inline: 16px;
  }

  /* The pagination bar. */
  > .lg\:sticky {
    position: static;
    border: 0;
    background: none;
  }

  > :has(#header-inner) {
    margin-block: 12px 4px;
    border: 0;
    background: none;
  }
}

.bg-red-600 {
  background: #b91c1c;
}

#header-inner ul {
  border-radius: var(--border-radius);
}

#site-name {
  font: 600 17px/22px var(--title-font);
}

#nav-sidebar-inner {
  background: var(--surface);

  > :first-child {
    margin-block: 12px 4px;
    border: 0;
  }
}

#nav-sidebar-apps {
  h2 {
    margin-block: 2px 0;
    color: var(--text-secondary);
    font-size: 12px;
  }

  ol {
    gap: 0;
  }

  a {
    height: 32px;
  }

  /* The count of waiting work. */
  a > :nth-child(3) {
    margin-left: auto;
    padding-inline: 7px;
    border-radius: 9px;
  }
}

/* The bar with the search field and the filters. */
.result-list-wrapper > div > :has(> #toolbar, > .filter-tabs, > a) {
  @media (width >= 64rem) {
    align-items: center;
    background: var(--surface);

    #changelist-search > div {
      width: auto;
    }

    #toolbar {
      flex: 1 1 0;
      min-width: 12rem;
      max-width: 24rem;
    }
  }
}

fieldset.module > .border,
.tabular table,
#result_list .data-row {
  background: var(--surface);
}

#result_list {
  thead th {
    color: var(--text-secondary);
    font-size: 13px;
    font-weight: 500;
  }

  .data-row {
    color: var(--text);

    > * {
      padding-block: 10px;
    }

    &:hover {
      background: var(--surface-variant);
    }

    th a {
      color: var(--link);
      font-weight: 600;
    }
  }
}
