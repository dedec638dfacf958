/* One reported story or idiom: its reports and its preview on a shared ground. */
.review {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin: 0 -8px 8px;
  overflow: clip;
  padding: 8px;
  border-radius: calc(var(--radius-card) + 8px);
  background: var(--surface-group);
}

.review > .actions {
  position: sticky;
  bottom: var(--tab-bar-height);
  margin: -8px;
  padding: 8px;
  background: var(--surface-group);
}

@media (width < 56rem) {
  .review > .actions {
    --primary-surface: var(--surface);
  }
}

.story-summary {
  display: grid;
  gap: 12px 24px;
}

.comments {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 8px;
}

/* Stacked combining marks must not cover the controls around a comment. */
.comment-text {
  max-width: 36rem;
  overflow: hidden;
}

.story-preview,
.idiom-preview {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
  gap: inherit;
}

.face {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 16px;
  border-radius: var(--radius-card);
  background: var(--surface);
}

.face-negative {
  --surface: var(--negative-surface);
  --background: var(--negative-inset);
  --positive-surface: var(--negative-inset);
  --primary-surface: var(--negative-inset);
  --positive-text: var(--highlight);
  --text-muted: var(--negative-text-muted);
  --link: var(--on-primary);
  color: var(--on-primary);
}

.byline {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 700;
}

.headline {
  font: 600 1.25rem/1.35 var(--font-heading);
}

.idiom-panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 6px 8px;
  padding: 14px;
  border-radius: var(--radius-option);
  background: var(--positive-surface);
  color: inherit;
  text-decoration: none;
}

.idiom-panel .icon {
  justify-self: center;
}

.speech {
  display: flex;
  align-items: end;
  gap: 6px;
}

.speech .bubble {
  flex: 1;
}

.source {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding-bottom: 8px;
}

.source-text {
  flex: 1 1 auto;
  max-height: 19rem;
  overflow-y: auto;
  line-height: 1.75;
  white-space: pre-line;
}

.source .text-link {
  margin-top: auto;
}

.headword {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 2px;
  font: 2.5rem/1 var(--font-kai);
}

.headword-cell {
  display: grid;
  grid-template-columns: 1em 0.48em;
  align-items: center;
  row-gap: 4px;
}

.zhuyin {
  display: flex;
  flex-direction: column;
  width: 1em;
  margin-left: 1px;
  color: var(--text-muted);
  font-size: 0.32em;
  line-height: 1;
}

.zhuyin > span {
  position: relative;
}

.zhuyin-tone {
  position: absolute;
  top: -0.35em;
  left: 0.65em;
  width: 1em;
  text-align: center;
}

.zhuyin-neutral {
  height: 0.5em;
  text-align: center;
}

.pinyin {
  justify-self: center;
  color: var(--text-muted);
  font:
    0.8125rem/1.4 system-ui,
    sans-serif;
  white-space: nowrap;
}

.headword-tiles .headword {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: 4px;
}

.headword-tiles .headword-cell {
  justify-content: center;
  padding-block: 16px 10px;
  border-radius: var(--radius-chip);
  background: var(--positive-surface);
}

.headword-tiles .headword-cell:has(.pinyin:empty) {
  display: none;
}

.seal {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 8px;
  font: 700 19px/1 var(--font-kai);
}

.seal-positive {
  background: var(--accent);
  color: var(--on-accent);
}

.seal-negative {
  background: var(--negative-seal);
  color: var(--on-primary);
}

.seal-neutral {
  background: var(--highlight);
  color: var(--on-highlight);
}

.polarity {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  font-weight: 700;
}

.idiom-chip {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  padding: 8px 12px 8px 8px;
  border-radius: var(--radius-chip);
  background: var(--background);
  font: 1.4375rem/1.2 var(--font-kai);
}

.idiom-chip-positive {
  background: var(--positive-surface);
}

@media (width >= 56rem) {
  .story-summary {
    grid-template-columns: minmax(16rem, 1fr) auto;
    align-items: center;
  }

  .review {
    position: relative;
  }

  .review > .actions {
    position: absolute;
    inset: 24px 24px auto auto;
    background: none;
  }

  .review-summary > :first-child {
    padding-right: 23rem;
  }
}
