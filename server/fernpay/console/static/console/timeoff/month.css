.month-grid {
  width: 100%;
  min-width: 52rem;
  color: var(--text);
  table-layout: fixed;
  text-align: center;

  th {
    font-weight: 500;
  }

  th:first-child {
    width: 11rem;
    overflow-wrap: anywhere;
    text-align: left;
  }

  thead th {
    padding-block: 6px;
    color: var(--text-secondary);
    font-size: 12px;

    span {
      display: block;
      border-radius: 8px;
      color: var(--text);
      line-height: 22px;
    }

    &[aria-current] span {
      background: var(--primary);
      color: var(--on-primary);
    }
  }

  tbody :is(th, td) {
    padding: 8px 1px;
    border-top: 1px solid var(--border);
  }

  a {
    display: block;
    border-radius: 6px;
    font-size: 12px;
    font-weight: 600;
    line-height: 28px;
  }

  .weekend {
    background: var(--background);
  }
}

.month-legend {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  margin-top: 16px;
}

/* The outline tells pending from approved leave without relying on colour. */
:is(.month-grid, .month-legend) .tone-warning {
  outline: 1px dashed;
  outline-offset: -1px;
}
