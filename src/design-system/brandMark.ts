import { brandColors } from './themes';

/** The side of the mark's square view box. */
export const BRAND_MARK_SIZE = 100;

/** Returns the mark, a house inside an open ring with a dot, as an SVG document. */
export function buildBrandMarkSvg(color: string, dotColor: string = brandColors.highlight): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${BRAND_MARK_SIZE}" height="${BRAND_MARK_SIZE}" viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}">
  <path d="M88.97 27.5A45 45 0 1 1 64.65 7.45" fill="none" stroke="${color}" stroke-width="7.5" stroke-linecap="round"/>
  <path d="M50 29.5L71 47.5V68.5H58.5V55.5H41.5V68.5H29V47.5Z" fill="${color}" stroke="${color}" stroke-width="5" stroke-linejoin="round"/>
  <circle cx="78.3" cy="15" r="8" fill="${dotColor}"/>
</svg>`;
}
