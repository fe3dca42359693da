@font-face {
  font-family: SourceSans3-Regular;
  src: url('source-sans/WOFF2/TTF/SourceSans3-Regular.ttf.woff2');
}

@font-face {
  font-family: SourceSans3-Semibold;
  src: url('source-sans/WOFF2/TTF/SourceSans3-Semibold.ttf.woff2');
}

@font-face {
  font-family: SourceSans3-Bold;
  src: url('source-sans/WOFF2/TTF/SourceSans3-Bold.ttf.woff2');
}

@font-face {
  font-family: SourceSans3-It;
  src: url('source-sans/WOFF2/TTF/SourceSans3-It.ttf.woff2');
}

@font-face {
  font-family: FontAwesome;
  src: url('@react-native-vector-icons/fontawesome/fonts/FontAwesome.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #133e87;
}

:is(input, textarea):focus-visible {
  outline-offset: -1px;
}
