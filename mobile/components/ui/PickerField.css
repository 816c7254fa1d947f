.picker-field {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  box-sizing: border-box;
  padding: 0 4px 0 14px;
  border: 0;
  outline: 0;
  appearance: none;
  background: none;
  cursor: pointer;
}

/* The whole field opens the picker, and a narrow one has no room for a button too. */
.picker-field::-webkit-calendar-picker-indicator {
  display: none;
}
