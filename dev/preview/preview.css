@font-face {
  font-family: 'Nunito-Regular';
  src: url('../../src/assets/fonts/Nunito-Regular.ttf');
}
@font-face {
  font-family: 'Nunito-SemiBold';
  src: url('../../src/assets/fonts/Nunito-SemiBold.ttf');
}
@font-face {
  font-family: 'Nunito-Bold';
  src: url('../../src/assets/fonts/Nunito-Bold.ttf');
}
@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../../src/assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: 'Feather';
  src: url('@react-native-vector-icons/feather/fonts/Feather.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

.workbench {
  flex: 1;
  display: flex;
  justify-content: center;
  align-items: center;
  gap: 40px;
  background: #dde1e0;
  color: #292b2d;
  font: 14px/20px 'Nunito-Regular';
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100% - 32px);
  border: 0;
  border-radius: 32px;
  background: #f4f4f4;
  box-shadow: 0 12px 40px rgb(0 0 0 / 18%);
}
.controls {
  width: 280px;
  max-height: calc(100% - 72px);
  overflow: auto;
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
}
.controls h1,
.controls h2 {
  margin: 0;
  font: 16px/22px 'Nunito-Bold';
}
.controls label {
  display: grid;
  gap: 2px;
}
.controls select,
.controls input,
.controls button {
  padding: 8px;
  border: 1px solid #c9cdcc;
  border-radius: 10px;
  background: #fff;
  font: inherit;
}
.controls ol {
  display: grid;
  gap: 6px;
  margin: 0;
  padding-left: 24px;
}
