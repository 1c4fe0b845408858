@font-face {
  font-family: 'Literata-SemiBold';
  src: url('../../src/assets/fonts/Literata-SemiBold.ttf');
}
@font-face {
  font-family: 'Literata-Italic';
  src: url('../../src/assets/fonts/Literata-Italic.ttf');
}
@font-face {
  font-family: 'IBMPlexSans-Regular';
  src: url('../../src/assets/fonts/IBMPlexSans-Regular.ttf');
}
@font-face {
  font-family: 'IBMPlexSans-SemiBold';
  src: url('../../src/assets/fonts/IBMPlexSans-SemiBold.ttf');
}
@font-face {
  font-family: 'IBMPlexMono-Medium';
  src: url('../../src/assets/fonts/IBMPlexMono-Medium.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
