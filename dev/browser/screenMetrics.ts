import { Dimensions } from 'react-native';

export interface ScreenMetrics {
  /** Changes the reported `fontScale`. It does not resize text, which a browser never scales. */
  setFontScale: (fontScale: number) => void;
}

/**
 * Makes `Dimensions` report the phone frame, not the browser window. `Dimensions.set` throws in a
 * browser, so this listener edits each new value before later listeners read it.
 */
export function installScreenMetrics(): ScreenMetrics {
  let currentFontScale = 1;

  function overrideDimensions(): void {
    const { clientWidth: width, clientHeight: height } = document.body;
    for (const dimension of ['window', 'screen'] as const) {
      Object.assign(Dimensions.get(dimension), { width, height, fontScale: currentFontScale });
    }
  }

  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);

  return {
    setFontScale(fontScale) {
      currentFontScale = fontScale;
      window.visualViewport?.dispatchEvent(new Event('resize'));
    },
  };
}
