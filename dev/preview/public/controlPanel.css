body {
  margin: 0;
  background: #e9eef6;
  color: #111827;
  font:
    14px/1.45 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}
.frame {
  position: sticky;
  top: 16px;
  overflow: hidden;
  border: 10px solid #111827;
  border-bottom-width: 22px;
  border-radius: 44px 44px 32px 32px;
  background: #ffffff;
  box-shadow: 0 16px 40px rgb(17 24 39 / 25%);
}
.frame[data-app='companion'] {
  background: #d4e4f7;
}
.frame[data-color-scheme='dark'] {
  background: #1c2330;
  color: #f3f4f6;
}
.frame[data-app='companion'][data-color-scheme='dark'] {
  background: #0b1220;
}
.status-bar {
  padding: 0 32px;
  font-size: 15px;
  font-weight: 600;
  line-height: 36px;
}
.frame iframe {
  display: block;
  max-height: calc(100vh - 100px);
  border: 0;
}
aside {
  display: grid;
  gap: 12px;
  width: 380px;
  max-width: 100%;
}
h1 {
  margin: 4px 4px 0;
  font-size: 24px;
  font-weight: 800;
}
h2 {
  margin: 0;
  font-size: 14px;
}
aside > p {
  margin: 0 4px;
  color: #566070;
}
section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #ffffff;
  box-shadow: 0 3px 8px rgb(0 0 0 / 8%);
}
section p {
  margin: 0;
  color: #566070;
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}
select,
button,
input[type='text'] {
  box-sizing: border-box;
  width: 190px;
  height: 30px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: #f1f5f9;
  color: inherit;
  font: inherit;
}
input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: #2563eb;
}
.app-switch {
  display: flex;
  gap: 8px;
}
.app-switch button {
  flex: 1;
  height: 40px;
  border-radius: 12px;
  background: #ffffff;
  font-weight: 600;
  cursor: pointer;
}
.app-switch button[aria-pressed='true'] {
  background: #2563eb;
  color: #ffffff;
}
@media (max-width: 860px) {
  .frame {
    position: static;
  }
}
