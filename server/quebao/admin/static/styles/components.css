.card {
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 48px;
  padding-inline: 16px;
  border-radius: var(--radius-button);
  background: var(--primary-surface);
  color: var(--link);
  font: 600 1rem var(--font-heading);
  text-decoration: none;
  white-space: nowrap;
}

.button:hover {
  filter: brightness(0.96);
}

.button-accent {
  background: var(--accent);
  color: var(--on-accent);
}

.button-large {
  gap: 8px;
  min-height: 58px;
  padding-inline: 24px;
  font-size: 1.125rem;
}

@media (prefers-reduced-motion: no-preference) {
  .button,
  .tile,
  .chips a {
    transition: scale 120ms;
  }

  :is(.button, .tile, .chips a):active {
    scale: 0.97;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.actions > * {
  flex: 1 1 auto;
}

.actions form .button {
  width: 100%;
}

@media (width < 30rem) {
  .actions .button {
    padding-inline: 10px;
  }
}

.text-link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  width: fit-content;
  min-height: var(--touch-target);
  color: var(--link);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.text-link:hover {
  text-decoration: underline;
}

.text-link .icon,
.badge .icon {
  width: 16px;
  height: 16px;
}

[open] > .text-link .icon {
  rotate: 180deg;
}

.badge {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: var(--radius-chip);
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--radius-button);
}

.banner[role='status'] {
  font-weight: 700;
}

.banner .icon {
  margin-top: 1px;
}

.banner a {
  color: inherit;
  font-weight: 700;
}

.bubble {
  padding: 10px 14px;
  border-radius: var(--radius-option);
  border-bottom-left-radius: 6px;
  background: var(--background);
}

.mascot {
  flex: none;
  padding: 2px;
  border-radius: var(--radius-button);
  background: var(--mascot-backdrop);
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(7.5rem, 1fr));
  gap: 12px 16px;
}

.statistic {
  display: flex;
  flex-direction: column-reverse;
  justify-content: flex-end;
}

.statistic dd {
  color: var(--link);
  font: 600 1.75rem/1.2 var(--font-heading);
}

.statistic dt,
.chart {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 700;
}

.chart {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  align-items: end;
  gap: 8px;
  text-align: center;
  white-space: nowrap;
}

.chart svg {
  display: block;
  margin-block: 4px;
  fill: var(--primary-surface);
}

.chart li:last-child svg {
  fill: var(--highlight);
}

.scene {
  position: relative;
  display: flex;
  align-items: end;
  justify-content: center;
  overflow: hidden;
  aspect-ratio: 360 / 220;
  padding-bottom: 16px;
  border-radius: var(--radius-card);
  background: var(--scene-sky);
}

.scene svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.scene img {
  position: relative;
  width: 42%;
  height: auto;
}

.scene img + img {
  margin-left: 8px;
  scale: -1 1;
}

.scene-sun {
  fill: var(--highlight);
}

.scene-mountains {
  fill: var(--scene-mountains);
}

.scene-ground {
  fill: var(--scene-ground);
}

.empty-state {
  display: grid;
  gap: 12px;
  width: min(100%, 380px);
  margin: 24px auto;
  text-align: center;
}

.empty-state h2,
.empty-state .button {
  margin-top: 8px;
}

.empty-row {
  display: flex;
  align-items: center;
  gap: 16px;
}
