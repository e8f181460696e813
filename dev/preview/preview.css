@font-face {
  font-family: Montserrat-Regular;
  src: url(../../src/assets/fonts/Montserrat-Regular.ttf);
}
@font-face {
  font-family: Montserrat-Medium;
  src: url(../../src/assets/fonts/Montserrat-Medium.ttf);
}
@font-face {
  font-family: Montserrat-SemiBold;
  src: url(../../src/assets/fonts/Montserrat-SemiBold.ttf);
}
@font-face {
  font-family: Montserrat-Bold;
  src: url(../../src/assets/fonts/Montserrat-Bold.ttf);
}

html {
  height: 100%;
  background: #05070f;
  color-scheme: dark;
}
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0e1226;
}
#root {
  display: flex;
  height: 100%;
}
#panel {
  display: none;
}

/* A phone draws neither scroll bars nor a focus ring around a text field. */
body * {
  scrollbar-width: none;
}
body input,
body textarea {
  outline: none;
}

/* On a phone an icon does not shrink beside long text, and new content moves no scroll position. */
body svg {
  flex-shrink: 0;
}
body * {
  overflow-anchor: none;
}

@media (min-width: 760px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    overflow: hidden;
  }

  /* The transform makes the body contain modals, which are fixed to it. */
  body {
    width: 390px;
    max-height: 844px;
    border-radius: 32px;
    outline: 2px solid #2c3a63;
    transform: scale(1);
  }

  #panel {
    display: block;
    width: 300px;
    max-height: min(100%, 844px);
    overflow: auto;
    color: #a9b6d3;
    font: 13px/1.5 Montserrat-Medium;
  }
  #panel h2 {
    margin: 16px 0 6px;
    color: #f4f6ff;
    font-size: 13px;
  }
  #panel label {
    display: block;
  }
  #panel button {
    margin: 0 4px 4px 0;
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    background: #1f2c52;
    font: inherit;
    cursor: pointer;
  }
  #panel pre {
    font: inherit;
    white-space: pre-wrap;
  }
}
