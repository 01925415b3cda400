.system-dialog {
  --tint: light-dark(#0062cc, #64b1ff);
  --separator: light-dark(#d1d1d6, #48484a);
  --fill: light-dark(white, #3a3a3c);

  box-sizing: border-box;
  padding: 20px 0 0;
  border: 0;
  outline: 0;
  background: light-dark(#f2f2f7, #252528);
  color: light-dark(black, white);
  font: 17px/1.3 var(--system-font);
  text-align: center;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 45%);
}

.system-dialog h2 {
  margin: 0 20px;
  font-size: 17px;
  font-weight: 600;
}

.system-dialog p {
  margin: 6px 20px 16px;
  font-size: 13px;
}

.system-dialog img {
  display: block;
  aspect-ratio: 1;
  object-fit: cover;
}

.system-dialog button {
  min-height: 46px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: var(--tint);
  font: inherit;
  cursor: pointer;
}

.system-dialog button:active {
  background: var(--separator);
}

.system-dialog button.destructive {
  color: light-dark(#d70015, #ff7b73);
  font-weight: 600;
}

.system-dialog input {
  accent-color: var(--tint);
}

.system-dialog input[type='date'] {
  margin: 16px;
  padding: 10px 14px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  font: inherit;
}

.system-alert {
  width: 272px;
  border-radius: 16px;
}

.system-sheet[open] {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: calc(100% - 56px);
  max-height: none;
  margin: auto 0 0;
  padding-bottom: 24px;
  border-radius: 20px 20px 0 0;
}

.dialog-buttons {
  display: flex;
  margin-top: auto;
}

.dialog-buttons:has(> :nth-child(3)) {
  flex-direction: column;
}

.dialog-buttons button {
  flex: 1;
  box-shadow:
    0 -1px var(--separator),
    -1px 0 var(--separator);
}

.alert-thumbnails:not(:empty) {
  display: flex;
  justify-content: center;
  gap: 6px;
  margin-bottom: 16px;
}

.alert-thumbnails img {
  width: 72px;
  border-radius: 8px;
}

.selection-grid {
  display: grid;
  grid-auto-rows: max-content;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
  overflow-y: auto;
}

.selection-grid label {
  position: relative;
  cursor: pointer;
}

.selection-grid img {
  width: 100%;
}

.selection-grid input {
  position: absolute;
  right: 4px;
  bottom: 4px;
  width: 22px;
  height: 22px;
}

.settings-group {
  display: grid;
  margin: 0 16px 16px;
  overflow: hidden;
  border-radius: 12px;
  background: var(--fill);
}

.settings-group label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 48px;
  padding: 0 16px;
  box-shadow: 0 -1px var(--separator);
  cursor: pointer;
}

.settings-group input {
  width: 20px;
  height: 20px;
  margin: 0;
}
