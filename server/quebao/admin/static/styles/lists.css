.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 16px;
}

/* The chips scroll under the page's gutters, and leave room for the focus ring. */
.chips {
  position: relative;
  display: flex;
  gap: 8px;
  margin: -6px calc(-1 * var(--gutter));
  padding: 6px var(--gutter);
  overflow-x: auto;
  scrollbar-width: none;
}

.filters .chips:first-child {
  flex-grow: 1000;
}

.chips a,
.segments a {
  display: grid;
  place-items: center;
  min-height: var(--touch-target);
  color: var(--text-muted);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}

.chips a {
  padding-inline: 16px;
  border-radius: 22px;
  background: var(--surface);
}

.chips a[aria-current] {
  background: var(--link);
  color: var(--on-link);
}

.segments {
  display: flex;
  flex: 1 1 23rem;
  border-radius: 22px;
  background: var(--surface);
}

.segments a {
  flex: 1;
  padding-inline: 6px;
  border-radius: inherit;
}

.segments a[aria-current] {
  background: var(--primary-surface);
  color: var(--link);
}

.header .segments {
  padding: 4px;
  border-radius: var(--radius-button);
  background: var(--primary-dark);
}

.header .segments a {
  border-radius: var(--radius-chip);
  color: var(--on-primary);
}

.header .segments a[aria-current] {
  background: var(--on-primary);
  color: var(--primary-dark);
}

.search {
  display: flex;
  flex: 1 1 23rem;
  border-radius: var(--radius-button);
  background: var(--primary-dark);
}

.search button {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  border-radius: inherit;
}

.search input {
  padding-left: 4px;
  border: 0;
  background: none;
}

.search input::placeholder {
  color: var(--on-primary-muted);
}

.filter-form {
  display: flex;
  flex: 1 1 auto;
  gap: 8px;
  min-width: 0;
}

.filter-form :is(input, select, .button) {
  width: auto;
  min-height: var(--touch-target);
  padding: 0 12px;
  border: 0;
  border-radius: 22px;
}

.filter-form :is(input, select) {
  flex: 1 1 auto;
  background: var(--surface);
  color: var(--text-muted);
  font-size: inherit;
  font-weight: 700;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 21rem), 1fr));
  gap: 12px;
}

.tile {
  display: flex;
  flex-direction: column;
  gap: 6px;
  height: 100%;
  color: inherit;
  text-decoration: none;
}

.tile:hover {
  outline: 2px solid var(--link);
}

.tile-footer {
  margin-top: auto;
  padding-top: 6px;
}

.rows > li + li {
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--divider);
}

.row {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px 12px;
  color: inherit;
  text-decoration: none;
}

a.row:hover .row-title {
  text-decoration: underline;
}

.row-icon {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-chip);
}

.avatar {
  border-radius: 50%;
  font-weight: 700;
}

.row-title {
  font: 700 1.0625rem/1.4 var(--font-body);
}

.row-title a {
  color: var(--link);
  text-decoration: underline;
}

.row-details {
  grid-column: 1 / -1;
}

.changes dd {
  display: grid;
  gap: 4px 8px;
  margin-block: 2px 8px;
}

.changes dd:last-child {
  margin-bottom: 0;
}

.changes del,
.changes ins {
  padding: 6px 12px;
  border-radius: var(--radius-chip);
}

.changes del {
  background: var(--background);
  color: var(--text-muted);
  text-decoration-color: var(--outline);
}

.changes ins {
  text-decoration: none;
}

.pagination {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  gap: 12px;
}

.pagination [rel='prev'] {
  justify-self: end;
}

.pagination span {
  grid-column: 2;
  font-weight: 700;
}

.pagination [rel='next'] {
  justify-self: start;
}

@media (width >= 40rem) {
  .row-details {
    grid-column-start: 2;
  }

  .changes dd {
    grid-template-columns: 1fr 1fr;
  }
}
