@font-face {
  font-family: Manrope-Bold;
  src: url('../../assets/fonts/Manrope-Bold.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

/* A phone draws Chinese in the weight of the font that it falls back from; a browser does not. */
@font-face {
  font-family: Manrope-Bold;
  src:
    local('Noto Sans CJK SC Bold'), local('PingFang SC Semibold'),
    local('Microsoft YaHei Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
@font-face {
  font-family: Inter-SemiBold;
  src:
    local('Noto Sans CJK SC Bold'), local('PingFang SC Semibold'),
    local('Microsoft YaHei Bold');
  unicode-range: U+3000-9FFF, U+FF00-FFEF;
}
