import { TAB_LABEL_MAX_FONT_SCALE } from '../../src/theme/typography';

const SCALED_PROPERTIES = ['font-size', 'line-height'];

/**
 * Emulates the system text size by scaling the rules that `StyleSheet.create` generated. Icons and
 * the countdown set their size inline, so they stay unscaled, as they do on a phone.
 */
export function applyFontScale(fontScale: number): void {
  const sheet = document.querySelector<HTMLStyleElement>('#react-native-stylesheet')?.sheet;
  if (!sheet) throw new Error('Style element #react-native-stylesheet not found');

  const styleRules = [...sheet.cssRules].filter((rule) => rule instanceof CSSStyleRule);
  for (const { style } of styleRules) {
    for (const property of SCALED_PROPERTIES) {
      const size = style.getPropertyValue(property);
      if (size.endsWith('px')) style.setProperty(property, `calc(${size} * var(--font-scale))`);
    }
  }

  const variables = document.createElement('style');
  variables.textContent = `
    :root { --font-scale: ${fontScale} }
    [role="tablist"] { --font-scale: ${Math.min(fontScale, TAB_LABEL_MAX_FONT_SCALE)} }`;
  document.head.append(variables);
}
