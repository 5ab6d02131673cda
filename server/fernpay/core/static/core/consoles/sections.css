/* The sections of core/consoles/sections.py. */

.sections {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;

  > * {
    flex: 1 1 100%;
    min-width: 0;
  }

  > .half-width {
    flex-basis: max(24rem, 40%);
  }
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: var(--card-radius);
  background: var(--surface);

  > header {
    display: flex;
    gap: 16px;
    align-items: baseline;
    justify-content: space-between;
    margin-bottom: 12px;
  }

  h2 {
    color: var(--text);
    font: 600 17px/24px var(--title-font);
  }
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.figure {
  position: relative;
  display: flex;
  flex: 1 1 11rem;
  flex-direction: column;
  gap: 2px;
  color: var(--text-secondary);

  strong {
    color: var(--text);
    font-size: 26px;
    font-weight: 600;
    letter-spacing: -0.02em;
    line-height: 34px;
  }

  small {
    font-size: 13px;
  }

  /* The link covers its whole card. */
  > a::after {
    position: absolute;
    content: '';
    inset: 0;
  }

  &:has(> a:hover) {
    border-color: var(--chart);
  }
}

.figure-primary {
  flex-grow: 1.5;
  border-color: var(--brand);
  background: var(--brand);
  color: var(--on-brand-secondary);

  strong {
    color: var(--on-brand);
  }

  &::before {
    position: absolute;
    background: url('../fern.svg') right -24px top 8px / 170px no-repeat;
    content: '';
    inset: 0;
    opacity: 0.14;
  }
}

.facts {
  > div {
    display: flex;
    gap: 24px;
    align-items: baseline;
    justify-content: space-between;
  }

  > div + div {
    margin-top: 10px;
    padding-top: 10px;
    border-top: 1px solid var(--border);
  }

  dt {
    color: var(--text-secondary);
  }

  dd {
    max-width: 70%;
    color: var(--text);
    font-weight: 500;
    overflow-wrap: anywhere;
    text-align: right;
  }
}

.data-table {
  width: 100%;
  color: var(--text);
  text-align: left;

  th {
    color: var(--text-secondary);
    font-size: 13px;
    font-weight: 500;
  }

  :is(th, td) {
    padding: 10px 12px;

    &:first-child {
      padding-left: 0;
    }

    &:last-child {
      padding-right: 0;
    }
  }

  td {
    border-top: 1px solid var(--border);
  }

  tfoot {
    font-weight: 600;
  }
}

.bar-chart {
  display: flex;
  gap: 8px;
  align-items: flex-end;
  overflow-x: auto;
  font-size: 12px;

  li {
    display: grid;
    flex: 1;
    gap: 6px;
    justify-items: center;
    white-space: nowrap;
  }

  .money {
    font-size: 11px;
    font-weight: 500;
  }

  .bar {
    width: 40px;
    height: max(2px, var(--percent) * 1.5px);
    border-radius: 8px 8px 2px 2px;
    background: var(--chart);
  }
}
