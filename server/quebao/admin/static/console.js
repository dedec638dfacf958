// Optional enhancements: every page and form also works without this file.

const SUGGESTION_DELAY_MS = 200;
const POLL_INTERVAL_MS = 3000;
// A requested run has no row until a worker has read the feeds.
const MIN_POLL_COUNT = 20;

async function fetchDocument(url) {
  // A redirect leads to the login page, which must not be inserted into this one.
  const response = await fetch(url, { redirect: 'error' });
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

function addCounter(textarea) {
  const counter = textarea.closest('.field').querySelector('.counter');
  const maxLength = Number(textarea.dataset.maxLength);
  const updateCounter = () => {
    const length = [...textarea.value.trim()].length;
    counter.textContent = `${length}/${maxLength}`;
    counter.classList.toggle('tone-warning', length > maxLength);
  };
  textarea.addEventListener('input', updateCounter);
  updateCounter();
}

function addSuggestions(container) {
  const input = container.querySelector('input');
  const list = container.querySelector('.suggestions');
  let timer;

  async function loadSuggestions() {
    const query = input.value;
    const url = `${container.dataset.suggestionsUrl}&q=${encodeURIComponent(query)}`;
    const suggestions = query ? (await fetchDocument(url)).body.children : [];
    if (query === input.value) list.replaceChildren(...suggestions);
  }

  input.addEventListener('input', () => {
    clearTimeout(timer);
    timer = setTimeout(loadSuggestions, SUGGESTION_DELAY_MS);
  });
  list.addEventListener('click', (event) => {
    const suggestion = event.target.closest('button');
    if (!suggestion) return;
    input.value = suggestion.value;
    list.replaceChildren();
    input.focus();
  });
}

function protectUnsavedEdits(form) {
  let hasUnsavedEdits = form.dataset.editForm === 'unsaved';
  form.addEventListener('input', () => (hasUnsavedEdits = true));
  // Submitting without a session or a connection would leave the page and lose the edits.
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    try {
      const latest = await fetchDocument(form.action);
      form.elements.csrf_token.value = latest.querySelector('[name="csrf_token"]').value;
    } catch {
      form.querySelector('.save-error').hidden = false;
      return;
    }
    hasUnsavedEdits = false;
    form.submit();
  });
  window.addEventListener('beforeunload', (event) => {
    if (hasUnsavedEdits) event.preventDefault();
  });
}

function requireConfirmation(form) {
  form.addEventListener('submit', (event) => {
    if (!window.confirm(form.dataset.confirmation)) event.preventDefault();
  });
}

function limitFileSize(input) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : '');
    input.reportValidity();
  });
}

function startPolling(region) {
  let pollCount = 0;
  const timer = setInterval(async () => {
    const latest = (await fetchDocument(window.location.href)).querySelector('[data-polling]');
    if (latest.innerHTML !== region.innerHTML) region.replaceChildren(...latest.childNodes);
    pollCount += 1;
    if (latest.dataset.polling !== 'True' && pollCount >= MIN_POLL_COUNT) clearInterval(timer);
  }, POLL_INTERVAL_MS);
}

function revealSelectedChip(chip) {
  const list = chip.parentElement;
  list.scrollLeft = chip.offsetLeft + (chip.offsetWidth - list.offsetWidth) / 2;
}

document.querySelectorAll('[data-max-length]').forEach(addCounter);
document.querySelectorAll('[data-suggestions-url]').forEach(addSuggestions);
document.querySelectorAll('[data-edit-form]').forEach(protectUnsavedEdits);
document.querySelectorAll('[data-confirmation]').forEach(requireConfirmation);
document.querySelectorAll('[data-max-bytes]').forEach(limitFileSize);
document.querySelectorAll('[data-polling="True"]').forEach(startPolling);
document.querySelectorAll('.chips [aria-current]').forEach(revealSelectedChip);
