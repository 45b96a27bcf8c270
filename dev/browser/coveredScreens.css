/*
 * On a phone, a covered screen keeps its layout. React Navigation's web stack sets display: none
 * instead, and a virtualised list that measures its rows as 0 px high then renders all of them.
 */
[style*='display: none']:has([role='heading']) {
  display: flex !important;
  visibility: hidden;
}
