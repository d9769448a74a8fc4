/* In a right-to-left layout a phone swaps the text alignments left and right; a browser does not. */
[style*='direction: rtl'] .text-left {
  text-align: right;
}

[style*='direction: rtl'] .text-right {
  text-align: left;
}

/* The field's own border shows the focus. */
input,
textarea {
  outline: none;
}

/* The browser's Switch positions its thumb for a left-to-right layout only. */
div:has(> input[role='switch']) {
  direction: ltr;
}

/* The browser's Switch ignores thumbColor while it is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: white !important;
}
