@font-face {
  font-family: Barlow-Regular;
  src: url('../src/assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: Barlow-Bold;
  src: url('../src/assets/fonts/Barlow-Bold.ttf');
}
