input,
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 10px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-chip);
  background: var(--background);
  /* iOS zooms into a focused field whose text is smaller. */
  font-size: 1rem;
}

textarea {
  flex: 1 1 auto;
  field-sizing: content;
  resize: vertical;
}

[aria-invalid] {
  border: 2px solid var(--incorrect-text);
}

input[type='file'] {
  padding: 12px;
  border-style: dashed;
  color: var(--text-muted);
  cursor: pointer;
}

::file-selector-button {
  min-height: var(--touch-target);
  margin-right: 12px;
  padding-inline: 16px;
  border: 0;
  border-radius: var(--radius-chip);
  background: var(--primary-surface);
  color: var(--link);
  font: 600 1rem var(--font-heading);
  cursor: pointer;
}

.idiom-input {
  padding-block: 6px;
  font: 1.75rem/1.4 var(--font-kai);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field label,
.field-heading {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.field label {
  font-weight: 700;
}

.field-heading {
  display: flex;
  justify-content: space-between;
  gap: 8px;
}

.counter {
  padding-inline: 6px;
  border-radius: var(--radius-chip);
  white-space: nowrap;
}

.field-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 18rem), 1fr));
  gap: 12px 16px;
}

.field-grid + .field-grid {
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}

.field-messages {
  display: grid;
  gap: 4px;
  padding: 8px 12px;
  border-radius: var(--radius-chip);
  font-size: 0.8125rem;
  font-weight: 700;
}

.field-messages p {
  display: flex;
  gap: 8px;
}

.suggestions > * {
  margin-top: 4px;
}

.suggestion {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 48px;
  padding: 4px 14px;
  border-radius: var(--radius-chip);
  background: var(--background);
  text-align: start;
}

.suggestion:hover {
  background: var(--primary-surface);
}

.suggestion .study-text {
  flex: none;
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10.5rem, 1fr));
  gap: 8px;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 58px;
  padding-inline: 16px;
  border: 2px solid transparent;
  border-radius: var(--radius-option);
  background: var(--background);
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--link);
  background: var(--primary-surface);
}

.choice input {
  width: 20px;
  min-height: 20px;
  accent-color: var(--link);
}

.save-bar {
  position: sticky;
  bottom: var(--tab-bar-height);
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
  margin-block: -8px;
  padding-block: 8px;
  background: var(--background);
}

.save-bar .button-accent {
  flex: 1;
  max-width: 20rem;
  padding-inline: 8px;
}

.save-error {
  width: 100%;
}
