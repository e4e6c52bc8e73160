@import './fonts.css';

html,
body,
#app {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
}

#app {
  display: flex;
  overflow: hidden;
}

#panel {
  display: none;
}

/* Phones draw overlay scroll indicators, and no focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* FlashList measures a display: none screen as 0 high, and then mounts every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone detaches inactive tabs. The browser only stacks them behind the active one, where they still take focus. */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}

.date-picker {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid;
  border-radius: 12px;
  background: none;
  font: 16px Figtree-Regular;
}

@media (min-width: 760px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dce4e3, #293231);
  }

  /* Modals attach to body. The transform makes it their containing block, which keeps them inside the frame. */
  body {
    width: 390px;
    height: min(844px, 100vh - 24px);
    transform: translateX(-180px);
  }

  #app,
  [aria-modal='true'] {
    clip-path: inset(0 round 40px);
  }

  #panel {
    position: absolute;
    top: 0;
    left: 420px;
    display: block;
    width: 330px;
    height: 100%;
    overflow: auto;
    color: light-dark(#14201f, #eaf2f1);
    font: 14px/20px Figtree-Regular;

    :is(h1, h2, h3) {
      margin: 20px 0 10px;
      font-family: Figtree-Bold;
      font-weight: normal;
    }

    nav {
      display: flex;
      flex-wrap: wrap;
      gap: 6px;
    }

    :is(a, button, mark, pre) {
      padding: 6px 10px;
      border: 0;
      border-radius: 10px;
      background: light-dark(#ffffff, #0d1413);
      color: inherit;
      text-decoration: none;
    }

    button {
      font: inherit;
      cursor: pointer;
    }

    a[aria-current='true'] {
      background: #2ac1bc;
      color: #042a29;
    }

    mark {
      background: #fff4e6;
      color: #7a4a16;
      font-size: 13px;
      vertical-align: middle;
    }

    pre {
      font-size: 12px;
      white-space: pre-wrap;
      overflow-wrap: anywhere;
    }
  }
}
