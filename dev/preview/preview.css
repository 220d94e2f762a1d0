@font-face {
  font-family: Commissioner-Regular;
  src: url('../../assets/fonts/Commissioner-Regular.ttf');
}
@font-face {
  font-family: Commissioner-Medium;
  src: url('../../assets/fonts/Commissioner-Medium.ttf');
}
@font-face {
  font-family: Commissioner-SemiBold;
  src: url('../../assets/fonts/Commissioner-SemiBold.ttf');
}
@font-face {
  font-family: Commissioner-Bold;
  src: url('../../assets/fonts/Commissioner-Bold.ttf');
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

/* A phone draws neither scroll bar gutters nor focus outlines on fields. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/*
 * React Navigation hides a covered screen with `display: none`. FlashList then
 * measures every row as empty and mounts them all, which no phone does.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web ignores `thumbColor` while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

.photo-picker {
  border: 0;
  border-radius: 16px;
  font-family: Commissioner-SemiBold;
  max-width: 360px;
  padding: 16px;
}
.photo-picker[open] {
  display: grid;
  gap: 8px;
  grid-template-columns: repeat(3, 1fr);
}
.photo-picker button {
  background: #eef1f2;
  border: 0;
  border-radius: 10px;
  cursor: pointer;
  font: inherit;
  min-height: 44px;
  overflow: hidden;
  padding: 0;
}
.photo-picker button:not(:has(img)) {
  grid-column: 1 / -1;
}
.photo-picker img {
  aspect-ratio: 1;
  display: block;
  object-fit: cover;
  width: 100%;
}
