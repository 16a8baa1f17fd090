interface Declaration {
  prop: string;
  value: string;
}

/**
 * A PostCSS plugin that multiplies text sizes by `--text-scale`. Like a phone's font size setting,
 * and unlike browser zoom, it leaves spacing and icons as they are.
 */
export const textScalePlugin = {
  postcssPlugin: 'text-scale',
  Declaration(declaration: Declaration) {
    const isTextSize = declaration.prop === 'font-size' || declaration.prop === 'line-height';
    if (isTextSize && /^[\d.]+(px|rem)$/.test(declaration.value)) {
      declaration.value = `calc(${declaration.value} * var(--text-scale, 1))`;
    }
  },
};
