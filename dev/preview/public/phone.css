:root {
  --page: #f4f5f7;
  --surface: #ffffff;
  --border: #dfe3e9;
  --text: #111827;
  --secondary-text: #566070;
  --accent: #2563eb;
}
:root[data-color-scheme='dark'] {
  --page: #0d1117;
  --surface: #1c2330;
  --border: #2c3545;
  --text: #f3f4f6;
  --secondary-text: #a3aec0;
  color-scheme: dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  font-family:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial,
    sans-serif;
  -webkit-tap-highlight-color: transparent;
}
/* A phone draws no focus ring. */
:focus {
  outline: none;
}
.phone,
.foreground-app,
.host-app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}
.foreground-app {
  overflow: hidden;
}
.keyboard {
  flex: none;
  display: flex;
  flex-direction: column;
  justify-content: flex-end;
  overflow: hidden;
  user-select: none;
}
.keyboard[hidden] {
  display: none;
}
.system-keyboard {
  display: grid;
  place-items: center;
  height: 35%;
  background: var(--border);
  color: var(--secondary-text);
  font-size: 14px;
}
.host-app {
  background: var(--page);
  color: var(--text);
}
.host-app :is(button, input, textarea) {
  box-sizing: border-box;
  border: 0;
  font: inherit;
  font-size: 16px;
  color: inherit;
}
.host-app nav {
  display: flex;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
.host-app nav button {
  flex: 1;
  height: 44px;
  background: none;
  color: var(--secondary-text);
  cursor: pointer;
}
.host-app nav button[aria-selected='true'] {
  box-shadow: inset 0 -2px var(--accent);
  color: var(--text);
  font-weight: 600;
}
.host-app input {
  width: 100%;
  min-width: 0;
  height: 40px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
}
.host-app textarea {
  flex: 1;
  min-height: 0;
  padding: 16px;
  background: var(--surface);
  line-height: 1.5;
  resize: none;
}
.host-app form {
  display: grid;
  gap: 12px;
  padding: 16px;
  overflow-y: auto;
}
.host-app label {
  display: grid;
  gap: 4px;
  font-size: 13px;
}
.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 0;
  padding: 0 12px;
  overflow-y: auto;
}
.message {
  width: fit-content;
  max-width: 75%;
  margin: 8px 0;
  padding: 9px 13px;
  border-radius: 18px;
  background: var(--surface);
  overflow-wrap: anywhere;
}
.message.sent {
  margin-left: auto;
  background: var(--accent);
  color: #ffffff;
}
.composer {
  display: flex;
  gap: 8px;
  padding: 8px 12px;
}
.host-app .composer button {
  flex: none;
  padding: 0 16px;
  border-radius: 10px;
  background: var(--accent);
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}
