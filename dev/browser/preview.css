/* A phone's multiline text input grows with its text, and no input has a focus ring or scroll bar. */
textarea {
  field-sizing: content;
}

input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

#dev-controls {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 10000;
  translate: -50%;
  padding: 2px 12px;
  border-radius: 0 0 10px 10px;
  background: #27354d;
  color: #edf3fb;
  font: 12px/16px system-ui;
}

#dev-controls summary {
  cursor: pointer;
  text-align: center;
}

#dev-controls details > :not(summary) {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
  width: 240px;
  margin: 10px 0;
}

#dev-controls :is(button, select, input[name]) {
  padding: 4px 8px;
  border-radius: 6px;
  background: #edf3fb;
  color: #0f1725;
}

#dev-controls input[name] {
  flex: 1;
}

#dev-controls a {
  text-decoration: underline;
}
