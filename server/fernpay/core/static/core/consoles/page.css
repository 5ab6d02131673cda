/* The frame of a page, forms, and the values of core/consoles/display.py. */

.page-title {
  display: flex;
  flex-grow: 1;
  gap: 10px;
  align-items: center;
  min-width: 0;
  margin-right: 12px;
  color: var(--text-secondary);
  white-space: nowrap;

  a:hover {
    color: var(--link);
  }

  h1 {
    overflow: hidden;
    color: var(--text);
    font: 600 22px/34px var(--title-font);
    text-overflow: ellipsis;
  }
}

.page-description {
  max-width: 46rem;
  margin-bottom: 16px;
  color: var(--text-secondary);
}

.muted {
  color: var(--text-secondary);
}

.link {
  color: var(--link);
  font-weight: 600;

  &:hover {
    text-decoration: underline;
  }
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
  vertical-align: middle;
  white-space: nowrap;
}

.money {
  color: var(--text);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;
}

.captioned small {
  display: block;
  color: var(--text-secondary);
  font-size: 13px;
  font-weight: 400;
}

/* A column of amounts aligns to the right. CSS can find its header only by position. */
td:has(> .money),
table:has(td:nth-child(2) > .money) thead th:nth-child(2),
table:has(td:nth-child(3) > .money) thead th:nth-child(3),
table:has(td:nth-child(4) > .money) thead th:nth-child(4),
table:has(td:nth-child(5) > .money) thead th:nth-child(5),
table:has(td:nth-child(6) > .money) thead th:nth-child(6),
table:has(td:nth-child(7) > .money) thead th:nth-child(7) {
  text-align: right;

  > div {
    justify-content: flex-end;
  }
}

.notice {
  display: flex;
  gap: 16px;
  justify-content: space-between;
  padding: 12px 16px;
  border-radius: 14px;

  a {
    font-weight: 600;
    text-decoration: underline;
    white-space: nowrap;
  }
}

.filter-tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  align-items: center;

  a {
    padding: 7px 14px;
    border-radius: 17px;
    font-weight: 500;
    white-space: nowrap;

    &:hover {
      background: var(--surface-variant);
    }

    &[aria-current] {
      background: var(--primary);
      color: var(--on-primary);
    }
  }
}

.empty-state {
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 72px 24px;
  border: 1px solid var(--border);
  border-radius: var(--border-radius);
  background: var(--surface);
  text-align: center;

  .material-symbols-outlined {
    padding: 18px;
    border-radius: 50%;
    background: var(--surface-variant);
    color: var(--link);
    font-size: 28px;
  }

  h2 {
    color: var(--text);
    font: 600 17px/24px var(--title-font);
  }
}

.action-form {
  display: flex;
  flex-direction: column;
  gap: 16px;

  .page-description {
    margin: 0;
  }
}

.card.form-fields {
  display: flex;
  flex-wrap: wrap;
  column-gap: 16px;
  padding-bottom: 4px;

  > * {
    flex: 1 1 100%;
    min-width: 0;
  }

  > .half-width {
    flex-basis: max(14rem, 40%);
  }
}
