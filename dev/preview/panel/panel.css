@import '../fonts.css';

:root {
  --page: #060912;
  --card: #111827;
  --raised: #1f2937;
  --border: #374151;
  --text: #fafafa;
  --muted: #9ca3af;
  --accent: #34d399;
  --error: #f87171;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: radial-gradient(900px 700px at 20% 0, #0c2b24, var(--page) 70%) fixed;
  color: var(--text);
  font:
    13px/1.5 Poppins-Regular,
    sans-serif;
}
#preview {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 48px;
  padding: 16px 32px;
}

.phone {
  position: sticky;
  top: 16px;
  padding: 11px;
  border-radius: 58px;
  background: #000;
  box-shadow:
    0 0 0 2px var(--border),
    0 30px 80px #000a;
}
.phone iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 54px, 844px);
  border: 0;
  border-radius: 47px;
}
.phone::after {
  content: '';
  position: absolute;
  top: 21px;
  left: calc(50% - 52px);
  width: 104px;
  height: 28px;
  border-radius: 14px;
  background: #000;
}

aside {
  flex: 1 1 340px;
  max-width: 780px;
  padding: 16px 0;
}
header {
  margin-bottom: 20px;
}
h1 {
  margin: 0;
  font: 24px Poppins-SemiBold;
}
h2 {
  margin: 10px 0;
  color: var(--muted);
  font: 13px Poppins-Medium;
}
h3,
h4 {
  display: flex;
  align-items: center;
  gap: 10px;
  margin: 0;
  font: 15px Poppins-SemiBold;
}
h3 .icon {
  padding: 7px;
  border-radius: 10px;
  background: #34d39922;
  color: var(--accent);
  font: 18px/1 MaterialIcons-Regular;
}
p,
small {
  margin: 0;
  color: var(--muted);
  overflow-wrap: anywhere;
}
p.error {
  color: var(--error);
}
code {
  color: var(--text);
  white-space: nowrap;
}
strong {
  font: 20px Poppins-SemiBold;
}

.sections {
  columns: 340px;
  column-gap: 14px;
}
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  margin-bottom: 14px;
  padding: 16px;
  border: 1px solid #ffffff10;
  border-radius: 20px;
  background: var(--card);
  break-inside: avoid;
}
section.wide {
  column-span: all;
}
article {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding-top: 14px;
  border-top: 1px solid #ffffff10;
}
article ol {
  margin: 0;
  padding-left: 20px;
}
article li {
  padding: 4px 0;
}
p.expected {
  color: var(--accent);
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

button,
select,
input {
  height: 36px;
  border: 1px solid var(--border);
  background: var(--raised);
  color: inherit;
  font: inherit;
  color-scheme: dark;
}
button {
  padding: 0 14px;
  border-radius: 18px;
  font-family: Poppins-Medium;
  cursor: pointer;
}
button:hover {
  border-color: var(--accent);
}
button:disabled {
  opacity: 0.5;
  cursor: progress;
}
[role='tablist'] {
  margin-bottom: 14px;
  border-bottom: 1px solid var(--border);
}
button[role='tab'] {
  border-width: 0 0 2px;
  border-color: transparent;
  border-radius: 0;
  background: none;
  color: var(--muted);
}
button[aria-selected='true'] {
  border-color: var(--accent);
  color: var(--text);
}
button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--page);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  color: var(--muted);
}
.row .field {
  flex: 1 1 0;
}
.row .field.narrow {
  flex: 0 0 96px;
}
.field select,
.field input {
  width: 100%;
  padding: 0 10px;
  border-radius: 12px;
  color: var(--text);
}

.toggle {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;
}
.toggle input {
  width: 42px;
  height: 24px;
  margin: 0;
  border-radius: 12px;
  background: radial-gradient(circle, #fff 8px, #0000 9px) left / 22px no-repeat var(--raised);
  transition: background 0.18s;
  appearance: none;
  cursor: pointer;
}
.toggle input:checked {
  background-color: var(--accent);
  background-position: right;
}

.list {
  max-height: 260px;
  overflow-y: auto;
  color-scheme: dark;
}
.list > * {
  display: flex;
  flex-direction: column;
  padding: 8px 0;
  border-top: 1px solid #ffffff10;
  color: inherit;
  text-decoration: none;
}
.list a:hover {
  color: var(--accent);
}

@media (width < 850px) {
  .phone {
    position: relative;
    top: 0;
  }
}
