:root {
  color-scheme: dark;
  background: #0a0a0a;
  color: #ededed;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 1360px;
  margin: auto;
  padding: 0 20px 20px;
}
header {
  position: sticky;
  top: 0;
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
  align-items: baseline;
  padding: 16px 0;
  background: #0a0a0a;
}
h1 {
  font-size: 20px;
}
h2 {
  font-size: 12px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
a {
  color: inherit;
}
[role='alert'] {
  flex: 1;
  color: #fb8484;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
}
main > div {
  flex: 1 1 460px;
  min-width: 0;
}
section {
  margin-bottom: 16px;
  padding: 14px 16px;
  border: 1px solid #2e2e2e;
  border-radius: 8px;
  background: #141414;
  overflow-wrap: anywhere;
}
li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid #2e2e2e;
  list-style: none;
}
span,
.note {
  color: #a8a8a8;
}
strong {
  margin-right: 6px;
}
pre {
  margin-top: 8px;
  padding: 10px;
  border-radius: 6px;
  background: #0a0a0a;
  white-space: pre-wrap;
}
img {
  display: block;
  width: 160px;
  margin-top: 8px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 8px;
}
button {
  padding: 5px 9px;
  border: 1px solid #444;
  border-radius: 6px;
  background: #1c1c1c;
  color: inherit;
  font: inherit;
  font-size: 13px;
  cursor: pointer;
}
button:hover {
  border-color: #a8a8a8;
}
button:active,
button[aria-pressed='true'] {
  background: #ededed;
  color: #0a0a0a;
}
.good {
  --tone: #34d06e;
}
.caution {
  --tone: #facc15;
}
.danger {
  --tone: #fb8484;
}
.muted {
  --tone: #a8a8a8;
}
:is(.good, .caution, .danger, .muted)::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 8px;
  border-radius: 50%;
  background: var(--tone);
}
