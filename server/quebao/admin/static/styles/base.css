* {
  box-sizing: border-box;
  margin: 0;
}

html {
  scroll-padding-block: 48px 176px;
}

body {
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.55 var(--font-body);
  overflow-wrap: anywhere;
}

h1,
h2 {
  font: 600 1.25rem/1.3 var(--font-heading);
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

a {
  color: var(--link);
  text-underline-offset: 3px;
}

h2 a {
  color: inherit;
  text-decoration: none;
}

h2 a:hover {
  text-decoration: underline;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

:focus-visible {
  outline: 3px solid var(--focus-ring, var(--link));
  outline-offset: 2px;
}

/* Learners’ text has no known language, so the system cannot choose a font by it. */
[lang=''] {
  --font-body: 'Nunito Sans', system-ui, 'PingFang TC', 'Noto Sans CJK TC', sans-serif;
  font-family: var(--font-body);
}

:lang(ko) {
  word-break: keep-all;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.muted {
  color: var(--text-muted);
}

.caption,
.overline {
  color: var(--text-muted);
  font: 0.8125rem/1.4 var(--font-body);
}

.overline {
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.study-text {
  font: 1.1875rem/1.5 var(--font-kai);
}

.study-text mark {
  border-bottom: 2px solid;
  background: none;
  color: var(--positive-text);
  white-space: nowrap;
}

.clamped {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.stack,
.stack-tight {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.stack-tight {
  gap: 8px;
}

.cluster,
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.spread {
  justify-content: space-between;
}

.tone-plain {
  background: var(--background);
  color: var(--text-muted);
}

.tone-info {
  background: var(--primary-surface);
  color: var(--link);
}

.tone-success {
  background: var(--correct-surface);
  color: var(--correct-text);
}

.tone-warning {
  background: var(--incorrect-surface);
  color: var(--incorrect-text);
}
