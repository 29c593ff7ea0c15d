.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  font:
    14px/1.5 Anuphan_400Regular,
    system-ui,
    sans-serif;
  color: #0f172a;
}
.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: hidden;
  isolation: isolate;
}
.panel {
  position: fixed;
  inset: 0;
  box-sizing: border-box;
  padding: 4px 24px;
  overflow: auto;
  background: #fff;
}
.panel h3 {
  margin: 20px 0 8px;
  font-size: 15px;
}
.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: 8px;
}
.panel ol {
  padding: 0;
}
.panel li {
  display: grid;
  padding: 8px 0;
  border-top: 1px solid #e2e8f0;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.panel button,
.panel select,
.prompt button {
  padding: 7px 12px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: #f8fafc;
  font: inherit;
  cursor: pointer;
}
.fold {
  position: fixed;
  top: 0;
  left: calc(50% - 24px);
  width: 48px;
  height: 24px;
  padding: 4px 8px 16px;
  border: 0;
  background: #94a3b8 content-box;
  cursor: pointer;
}
.banner,
.prompt {
  display: flex;
  border-radius: 18px;
  background: #fff;
  box-shadow: 0 8px 32px rgb(15 23 42 / 35%);
}
.banner {
  position: absolute;
  inset: 8px 8px auto;
}
.banner button {
  padding: 12px 16px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.banner-text {
  display: grid;
  flex: 1;
  text-align: left;
}
.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(15 23 42 / 50%);
}
.prompt {
  flex-direction: column;
  gap: 12px;
  width: 230px;
  padding: 20px;
  font-size: 16px;
  text-align: center;
}

@media (min-width: 900px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #cbd5e1;
  }
  .phone,
  .panel {
    position: relative;
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
  }
}

/* Where a browser lays out or handles input differently from a phone. */
.phone :is([dir='auto'], input, textarea) {
  min-width: 0;
}
.phone :is(input, textarea) {
  outline: none;
}
.phone textarea {
  field-sizing: content;
}
.phone [data-testid='drag-handle'] {
  touch-action: none;
}
