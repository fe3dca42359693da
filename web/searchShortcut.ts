/** Sends a digit typed outside any text field to the search input, so that a bib needs no click first. */
export const focusSearchOnDigit = (event: KeyboardEvent): void => {
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isEditing = document.activeElement?.matches('input, textarea');
  const hasDialog = document.querySelector('[aria-modal="true"]');
  if (!/^\d$/.test(event.key) || hasModifier || isEditing || hasDialog) {
    return;
  }
  const searchInputs = document.querySelectorAll<HTMLElement>(
    'input[enterkeyhint="search"]',
  );
  // Screens lower in the stack stay in the document with `display: none`.
  [...searchInputs].find(input => input.offsetParent !== null)?.focus();
};
