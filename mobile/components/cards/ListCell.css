/*
 * A covered screen keeps its size if it holds a list. Otherwise the list would measure every row
 * as 0 high, mount them all and lose its place.
 */
div[style*='display: none']:has([data-list-index]) {
  display: flex !important;
  visibility: hidden;
}
