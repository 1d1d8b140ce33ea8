/* Stand-ins for what the operating system draws on a phone. */

* {
  scrollbar-width: none;
}

/* A sheet enters from below the screen, which must not make the document scrollable. */
#root {
  overflow: clip;
}

/* A covered screen keeps its layout on a phone. Without one, a virtualized list loses its scroll position. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

input {
  outline: none;
}

/* react-native-web renders a Switch as a track, a thumb and an input, with inline sizes and colours. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:nth-child(1) {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  top: 2px;
  width: 27px !important;
  height: 27px !important;
  margin-left: 2px !important;
  background-color: #fff !important;
  box-shadow: none !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}

.system-dialog {
  width: min(340px, 88vw);
  border-radius: 18px;
  background: #2c2c30;
  color: #fff;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog h2 {
  padding: 18px 20px 4px;
  font-size: 17px;
  font-weight: 600;
}

.system-dialog p {
  max-height: 55vh;
  padding: 0 20px 18px;
  overflow-y: auto;
  white-space: pre-wrap;
}

.system-dialog footer {
  display: flex;
  border-top: 1px solid rgb(255 255 255 / 15%);
}

.system-dialog button {
  flex: 1;
  padding: 12px;
  color: #c4b5fd;
  font-size: 16px;
}
