interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
    adjustsFontSizeToFit?: boolean;
  } | null;
}

/**
 * Scales the page's text as a phone does at `fontScale`. Runs in the browser, so it can refer to
 * nothing outside its body. react-native-web drops the scaling props, so they are read from React.
 */
export function scaleText(fontScale: number): void {
  const animationId = 'font-scale';
  const shrinkStep = 0.05;

  function findProp<Name extends keyof NonNullable<Fiber['memoizedProps']>>(
    element: Element,
    name: Name,
  ) {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
      const value = fiber.memoizedProps?.[name];
      if (value !== undefined) return value;
    }
    return undefined;
  }

  // An animation overrides a style without changing the attribute that React manages.
  function setScale(
    { element, fontSize, lineHeight }: (typeof texts)[number],
    scale: number,
  ): void {
    const keyframe = {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
    element.animate(keyframe, { id: animationId, fill: 'forwards' });
  }

  for (const animation of document.getAnimations()) {
    if (animation.id === animationId) animation.cancel();
  }
  if (fontScale === 1) return;

  const texts = [
    ...document.body.querySelectorAll('[dir=auto], [dir=auto] *, input, textarea'),
  ].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });

  for (const text of texts) {
    const { element } = text;
    const isScalable = findProp(element, 'allowFontScaling') ?? true;
    let scale = isScalable
      ? Math.min(fontScale, findProp(element, 'maxFontSizeMultiplier') ?? Infinity)
      : 1;
    setScale(text, scale);

    const canShrink = findProp(element, 'adjustsFontSizeToFit') ?? false;
    while (canShrink && scale > 1 && element.scrollWidth > element.clientWidth) {
      scale -= shrinkStep;
      setScale(text, scale);
    }
  }
}
