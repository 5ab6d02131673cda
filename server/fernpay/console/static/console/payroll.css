.run-toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}

.run-search {
  flex: 0 1 18rem;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: var(--border-radius);
  color: var(--text);
}

.run-entry,
.run-pages {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.run-entry {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(16rem, 1fr));
  gap: 12px 32px;
  align-items: start;
  overflow-wrap: anywhere;

  h3,
  tfoot {
    color: var(--text);
    font-weight: 600;
  }

  .badge {
    margin-top: 6px;
    white-space: normal;
  }

  td {
    padding-bottom: 4px;
    color: var(--text);
    vertical-align: top;
  }

  td:last-child {
    padding-left: 16px;
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }
}

.run-progress {
  width: min(24rem, 100%);
  height: 10px;
  margin-top: 12px;
  overflow: hidden;
  border-radius: 5px;
  appearance: none;
  background: var(--border);

  &::-webkit-progress-bar {
    background: var(--border);
  }

  &::-webkit-progress-value {
    background: var(--chart);
  }

  &::-moz-progress-bar {
    background: var(--chart);
  }
}
