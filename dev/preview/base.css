:root {
  color-scheme: light dark;
  --preview-page: light-dark(#faf6f0, #16110e);
  --preview-card: light-dark(#ffffff, #231c18);
  --preview-well: light-dark(#f1eae0, #2e2520);
  --preview-rim: light-dark(#e5ddd2, #3b312b);
  --preview-text: light-dark(#1e1613, #f7f0e7);
  --preview-quiet: light-dark(#6e625a, #b0a396);
  --preview-accent: light-dark(#a8382b, #f0937f);
  --preview-on-accent: light-dark(#ffffff, #1e1613);
  --preview-danger: light-dark(#a3203f, #f59bb0);
}

html,
body {
  height: 100%;
  margin: 0;
  background: var(--preview-page);
}

button.pill {
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--preview-rim);
  border-radius: 22px;
  background: var(--preview-card);
  color: var(--preview-text);
  font:
    14px PlusJakartaSans-SemiBold,
    sans-serif;
  cursor: pointer;
}
button.pill.primary {
  border-color: transparent;
  background: var(--preview-accent);
  color: var(--preview-on-accent);
}
button.pill.danger {
  color: var(--preview-danger);
}
button.pill:is(:active, :disabled) {
  opacity: 0.6;
}
