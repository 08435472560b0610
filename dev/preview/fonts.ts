import { fonts } from '../../src/theme/tokens';

/** Registers the app's font files, which the native projects link at build time. */
export async function loadFonts(): Promise<void> {
  const faces = Object.values(fonts).map((name) => new FontFace(name, `url(/fonts/${name}.ttf)`));
  for (const face of await Promise.all(faces.map((face) => face.load()))) {
    document.fonts.add(face);
  }
}
