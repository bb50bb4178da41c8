const FONT_URLS = import.meta.glob('../../src/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
});

// Phones address a font by its PostScript name, which is also its file name.
export const loadFonts = () =>
  Promise.all(
    Object.entries(FONT_URLS).map(async ([filePath, url]) => {
      const family = filePath.split('/').pop().replace('.ttf', '');
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
