body {
  display: flex;
  height: 100vh;
  margin: 0;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #dde5e8;
  color: #1a2b32;
  font:
    14px/20px system-ui,
    sans-serif;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 96vh);
  border: 0;
  border-radius: 32px;
  box-shadow: 0 16px 48px rgb(13 23 27 / 20%);
}

#panel {
  width: 320px;
  height: min(844px, 96vh);
  overflow-y: auto;
}

#panel section {
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: white;
  overflow-wrap: anywhere;
}
#panel h2 {
  margin: 0;
  font-size: 16px;
  font-weight: 500;
}
#panel p {
  margin: 8px 0 0;
}
#panel code {
  color: #005f73;
  font-size: 16px;
  font-weight: 700;
  user-select: all;
}
