import { PALETTES, type Palette } from '@okolo/common/colors';

/** Exposes each palette entry as a CSS variable: `mutedText` becomes `--color-muted-text`. */
export function applyColorTokens(element: HTMLElement): void {
  for (const token of Object.keys(PALETTES.light) as (keyof Palette)[]) {
    const kebabCaseToken = token.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
    element.style.setProperty(
      `--color-${kebabCaseToken}`,
      `light-dark(${PALETTES.light[token]}, ${PALETTES.dark[token]})`,
    );
  }
}
