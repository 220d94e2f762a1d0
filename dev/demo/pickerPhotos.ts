/** The files of dev/demo/photos/ that the preview's photo picker offers. */
export const PICKER_PHOTO_FILES = [
  'banknote-spain-100-pesetas-1965-obverse.jpg',
  'banknote-spain-100-pesetas-1965-reverse.jpg',
  'coin-spain-5-pesetas-1975-obverse.jpg',
  'coin-spain-5-pesetas-1975-reverse.jpg',
  'coin-mexico-1-peso-1962-obverse.jpg',
  'coin-mexico-1-peso-1962-reverse.jpg',
  'banknote-argentina-50-pesos-1955-obverse.jpg',
  'medal-spain-seville-exposition-1929-obverse.jpg',
];
