// The same faces cut to the Latin alphabet: 66 kB to download in place of 750.
export const fontFiles = {
  Fraunces_600SemiBold: require('@fontsource/fraunces/files/fraunces-latin-600-normal.woff2'),
  Inter_400Regular: require('@fontsource/inter/files/inter-latin-400-normal.woff2'),
  Inter_600SemiBold: require('@fontsource/inter/files/inter-latin-600-normal.woff2'),
};
