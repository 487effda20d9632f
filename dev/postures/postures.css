body {
  margin: 0;
  color-scheme: light dark;
  font:
    15px system-ui,
    sans-serif;
  color: light-dark(#241a20, #f7f1f4);
  background: light-dark(#e8e1e4, #3d333a);
}

main,
header {
  display: flex;
  align-items: center;
  gap: 8px;
}

main {
  flex-direction: column;
  padding: 12px;
}

header {
  flex-wrap: wrap;
  justify-content: center;
}

button,
select {
  height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  font: inherit;
  color: inherit;
  background: light-dark(#ffffff, #221b21);
  cursor: pointer;
}

button[aria-pressed='true'] {
  color: #ffffff;
  background: #7a2e5c;
}

output {
  min-width: 112px;
}

.device {
  position: relative;
  overflow: hidden;
  border: 8px solid #100c0f;
  border-radius: 28px;
  background: #6b5e66;
}

iframe {
  display: block;
  border: 0;
}

.hinge {
  position: absolute;
  background: #100c0f;
}
