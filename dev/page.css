html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #d98e32;
  outline-offset: -2px;
}

input:focus-visible,
textarea:focus-visible {
  outline-color: light-dark(#7a2e5c, #e3a6ca);
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.elsewhere {
  margin: auto;
  padding: 16px;
  font-family: Roboto, sans-serif;
}

/*
 * The stack hides a covered screen with `display: none`, where every row of a list
 * measures 0 and so all of them are drawn. On a phone it keeps its layout.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
