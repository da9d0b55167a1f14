import { texToSvg } from 'react-native-mathjax-svg';

/** Sizes are in ex. */
export interface TypesetFormula {
  svg: string;
  width: number;
  height: number;
  /** How far the formula extends below the text's baseline. */
  depth: number;
}

/** MathJax draws a syntax error as a `merror` node, and an unknown command as red text. */
const TEX_ERROR_PATTERN = /data-mml-node="merror"|data-mml-node="mtext" fill="red"/;
const DATA_ATTRIBUTE_PATTERN = / data-[\w-]+="[^"]*"/g;
const ROOT_TAG_PATTERN =
  /^<svg style="vertical-align: (-?[\d.]+)(?:ex)?;?"[^>]* width="([\d.]+)ex" height="([\d.]+)ex"[^>]* (viewBox="[^"]+")[^>]*>/;

function convertToSvg(tex: string): string | null {
  try {
    return texToSvg(tex, 1);
  } catch (error) {
    console.warn(`MathJax rejected a formula of ${tex.length} characters`, error);
    return null;
  }
}

/** Returns null for TeX that is invalid or unsupported. */
export function typesetFormula(tex: string, isInline: boolean): TypesetFormula | null {
  const svg = convertToSvg(isInline ? `\\textstyle ${tex}` : tex);
  const rootTag = svg && !TEX_ERROR_PATTERN.test(svg) ? ROOT_TAG_PATTERN.exec(svg) : null;
  if (!svg || !rootTag) return null;

  const [rootTagText, verticalAlign, width, height, viewBox] = rootTag;
  return {
    // react-native-svg reads neither ex units nor `vertical-align`, so the view takes the size.
    svg: `<svg ${viewBox}>${svg.slice(rootTagText.length).replace(DATA_ATTRIBUTE_PATTERN, '')}`,
    width: Number(width),
    height: Number(height),
    depth: -Number(verticalAlign),
  };
}
