@import '../base.css';

main,
iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  display: none;
  width: 300px;
  color: var(--stout);
  font:
    14px/1.5 PlusJakartaSans-Regular,
    sans-serif;
}

@media (min-width: 780px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: clamp(24px, 5vw, 72px);
    height: auto;
    min-height: 100%;
    background: radial-gradient(circle at 35% 40%, var(--paper), var(--well));
  }
  main {
    box-sizing: content-box;
    width: 390px;
    height: clamp(520px, 100vh - 56px, 844px);
    overflow: hidden;
    border: 10px solid #0d0a08;
    border-radius: 40px;
    box-shadow:
      0 0 0 2px #4a3f38,
      0 30px 70px -20px #1e161380;
  }
  aside {
    display: block;
    max-height: 100vh;
    padding-block: 16px;
    overflow-y: auto;
    scrollbar-width: thin;
  }
}

h1 {
  margin: 0 0 6px;
  font:
    40px/1.1 Fraunces-Bold,
    serif;
}
h2 {
  margin: 20px 0 8px;
  color: var(--smoke);
  font:
    12px PlusJakartaSans-SemiBold,
    sans-serif;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
p {
  margin: 0;
  color: var(--smoke);
}
#mailbox + p {
  margin-top: 16px;
}
a {
  text-decoration: underline;
  display: block;
  color: var(--bitters);
}

fieldset,
#mailbox {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 16px;
  border: 1px solid var(--rim);
  border-radius: 20px;
  background: var(--card);
}

#status {
  align-content: center;
  min-height: 2lh;
  font-size: 13px;
  text-align: center;
}

#mailbox {
  display: block;
  max-height: 168px;
  padding-block: 10px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  font-size: 13px;
}
#messages:not(:empty) + p {
  display: none;
}
details {
  padding-block: 4px;
}
details + details {
  border-top: 1px solid var(--rim);
}
details p {
  white-space: pre-line;
}
summary code {
  flex: none;
  margin-left: 12px;
  color: var(--bitters);
  font-size: 16px;
  user-select: all;
}

label,
summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  font-family: PlusJakartaSans-SemiBold, sans-serif;
  cursor: pointer;
}
small {
  display: block;
  color: var(--smoke);
  font:
    12px PlusJakartaSans-Regular,
    sans-serif;
}

select {
  min-height: 44px;
  padding-inline: 10px;
  border: 1px solid var(--rim);
  border-radius: 14px;
  background: var(--card);
  color: var(--stout);
  font: inherit;
}

input {
  width: 48px;
  height: 28px;
  margin: 0;
  appearance: none;
  border-radius: 14px;
  cursor: inherit;
  background: radial-gradient(circle, var(--card) 10.5px, transparent 11.5px)
    left / 28px 28px no-repeat var(--smoke);
  transition: background 150ms;
}
input:checked {
  background-color: var(--bitters);
  background-position: right;
}
