:root {
  --tab-bar-height: 0px;
}

.container {
  width: 100%;
  max-width: 1232px;
  margin-inline: auto;
  padding-inline: var(--gutter);
}

main.container {
  padding-block: 16px calc(32px + var(--tab-bar-height));
}

.skip-link {
  position: absolute;
  z-index: 3;
  top: 8px;
  left: 8px;
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.header {
  --focus-ring: var(--highlight);
  border-radius: 0 0 var(--radius-header) var(--radius-header);
  background: var(--primary);
  color: var(--on-primary);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  font: 600 1.25rem var(--font-heading);
  text-decoration: none;
  white-space: nowrap;
}

.brand img {
  padding: 4px;
  border-radius: var(--radius-chip);
  background: var(--scene-sky);
}

.title-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 16px;
  padding-block: 20px;
}

.title {
  display: flex;
  flex: 1000 1 auto;
  align-items: center;
  gap: 12px;
}

.subtitle {
  color: var(--on-primary-muted);
  font-size: 0.8125rem;
  font-weight: 700;
}

.back-link {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  border-radius: 50%;
  background: var(--primary-dark);
  color: inherit;
}

.navigation {
  display: flex;
}

.navigation-item {
  position: relative;
  display: flex;
  align-items: center;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
}

.navigation-icon {
  display: grid;
  place-items: center;
}

.navigation-count {
  min-width: 20px;
  padding-inline: 6px;
  border-radius: 10px;
  background: var(--highlight);
  color: var(--on-highlight);
  font: 600 0.8125rem/20px var(--font-heading);
  text-align: center;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.login {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: var(--gutter);
  background: var(--primary);
}

.login form {
  width: min(100%, 400px);
}

/* Below this width the navigation is a bottom tab bar, as in the app. */
@media (width < 70rem) {
  :root {
    --tab-bar-height: calc(64px + env(safe-area-inset-bottom));
  }

  .brand {
    display: none;
  }

  .navigation {
    --focus-ring: var(--link);
    position: fixed;
    z-index: 2;
    inset: auto 0 0;
    height: var(--tab-bar-height);
    padding-bottom: env(safe-area-inset-bottom);
    border-top: 1px solid var(--divider);
    background: var(--surface);
  }

  .navigation > .navigation-item {
    flex: 1;
    flex-direction: column;
    justify-content: center;
    gap: 2px;
    color: var(--text-muted);
    font-size: 12px;
  }

  .navigation-icon {
    width: 56px;
    height: 32px;
    border-radius: 16px;
  }

  .navigation [aria-current],
  .navigation-toggle:has(+ * [aria-current]) {
    color: var(--link);
    & .navigation-icon {
      background: var(--primary-surface);
    }
  }

  .navigation-count {
    position: absolute;
    top: 2px;
    left: calc(50% + 10px);
  }

  .navigation-menu {
    inset: auto 8px calc(var(--tab-bar-height) + 8px) auto;
    width: 224px;
    padding: 8px;
    border: 0;
    border-radius: var(--radius-card);
    background: var(--surface);
    color: var(--text);
  }

  .navigation-menu::backdrop {
    background: rgb(5 7 13 / 55%);
  }

  .navigation-menu .navigation-item {
    gap: 8px;
    width: 100%;
    min-height: 52px;
    color: inherit;
  }
}

@media (width >= 70rem) {
  .top-bar {
    display: flex;
    align-items: center;
    gap: 24px;
    padding-top: 16px;
  }

  .title-bar {
    min-height: 104px;
  }

  .navigation {
    flex: 1;
    gap: 2px;
  }

  .navigation-item {
    gap: 6px;
    min-height: var(--touch-target);
    padding-inline: 11px;
    border-radius: var(--radius-chip);
    color: var(--on-primary-muted);
  }

  .navigation-item:hover,
  .navigation-item[aria-current] {
    background: var(--primary-dark);
    color: var(--on-primary);
  }

  .navigation-toggle {
    display: none;
  }

  .navigation-menu {
    display: contents;
  }

  .navigation-menu form {
    margin-left: auto;
  }
}

@media (width >= 56rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  }

  .columns-reversed {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  }

  .sticky-column {
    position: sticky;
    top: 16px;
    max-height: calc(100dvh - 32px);
    overflow-y: auto;
  }
}
