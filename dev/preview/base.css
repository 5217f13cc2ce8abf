@import '../../global.css';

:root {
  color-scheme: light dark;
}

html,
body {
  height: 100%;
  margin: 0;
  background: var(--paper);
}

button.pill {
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--rim);
  border-radius: 22px;
  background: var(--card);
  color: var(--stout);
  font:
    14px PlusJakartaSans-SemiBold,
    sans-serif;
  cursor: pointer;
}
button.pill.primary {
  border-color: transparent;
  background: var(--bitters);
  color: var(--on-bitters);
}
button.pill.danger {
  color: var(--cherry);
}
button.pill:is(:active, :disabled) {
  opacity: 0.6;
}
