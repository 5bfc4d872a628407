@font-face {
  font-family: Barlow-Regular;
  src: url('../src/assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: Barlow-Bold;
  src: url('../src/assets/fonts/Barlow-Bold.ttf');
}

/* Phones fall back to a bold face for Japanese by themselves. */
@font-face {
  font-family: Barlow-Bold;
  src:
    local('Noto Sans CJK JP Bold'), local('HiraginoSans-W6'),
    local('Yu Gothic Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
