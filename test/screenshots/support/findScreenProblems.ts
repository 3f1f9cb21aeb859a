type Insets = { top: number; right: number; bottom: number; left: number };
type Color = [red: number, green: number, blue: number, alpha: number];

/**
 * Lists what the visible screen violates: control roles, names and sizes, text contrast, and text or controls
 * that overflow the safe area. Runs in the page, so it can refer to nothing outside its body.
 */
export function findScreenProblems(insets: Insets): string[] {
  const MIN_TARGET_SIZE = 44;
  const MIN_CONTRAST_RATIO = 4.5;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    'input, textarea, button, [tabindex="0"], [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider], [role=link]';
  // The browser measures neither `hitSlop` nor the reach of a parent's gesture.
  const EXTENDED_TARGET_SELECTOR =
    '[data-testid^=marker-], [data-testid=timeline] [aria-label=Timeline], [data-testid=editor-canvas] *';

  const getAncestors = (element: Element): Element[] =>
    element.parentElement ? [element, ...getAncestors(element.parentElement)] : [element];
  const isScrollable = (overflow: string) => overflow === 'auto' || overflow === 'scroll';

  function parseColor(cssColor: string): Color {
    const [red = 0, green = 0, blue = 0, alpha = 1] = cssColor.match(/[\d.]+/g)!.map(Number);
    return [red, green, blue, alpha];
  }

  function blendColors(backdrop: Color, color: Color): Color {
    const blendChannel = (index: 0 | 1 | 2) => backdrop[index] + (color[index] - backdrop[index]) * color[3];
    return [blendChannel(0), blendChannel(1), blendChannel(2), 1];
  }

  /** WCAG relative luminance. */
  function getLuminance([red, green, blue]: Color) {
    const linearize = (value: number) =>
      value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4;
    return 0.2126 * linearize(red) + 0.7152 * linearize(green) + 0.0722 * linearize(blue);
  }

  /** Measures against the fills of the ancestors. Video and pictures behind the text are not sampled. */
  function getContrastRatio(element: Element) {
    const styles = getAncestors(element).map((ancestor) => getComputedStyle(ancestor));
    const background = styles.reduceRight<Color>(
      (backdrop, style) => blendColors(backdrop, parseColor(style.backgroundColor)),
      [0, 0, 0, 1],
    );
    const color = parseColor(getComputedStyle(element).color);
    const luminances = [background, blendColors(background, color)].map((each) => getLuminance(each) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances);
  }

  /** An axis along which an ancestor scrolls or clips is checked on that ancestor's visible part. */
  function isOutsideSafeArea(element: Element) {
    let { top, right, bottom, left } = element.getBoundingClientRect();
    for (const ancestor of getAncestors(element).slice(1)) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      const bounds = ancestor.getBoundingClientRect();
      if (isScrollable(overflowX))
        [left, right] = [Math.max(left, bounds.left), Math.min(right, bounds.right)];
      if (isScrollable(overflowY)) [top, bottom] = [Math.max(top, bounds.top), 0];
    }
    return (
      Math.min(
        top - insets.top,
        left - insets.left,
        innerWidth - insets.right - right,
        innerHeight - insets.bottom - bottom,
      ) < -TOLERANCE
    );
  }

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.querySelector('#root')!;
  const problems = new Set<string>();
  for (const element of root.querySelectorAll('*')) {
    if (!(element instanceof HTMLElement) || !element.checkVisibility({ opacityProperty: true })) continue;
    const isControl = element.matches(CONTROL_SELECTOR) && !element.closest('[aria-hidden=true]');
    const isText = [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
    if (!isControl && !isText) continue;

    const name = element.ariaLabel ?? element.textContent;
    const { offsetWidth: width, offsetHeight: height } = element;
    const addProblem = (description: string) => problems.add(`"${name}" ${description}`);
    if (isControl) {
      if (!element.role && element.matches('div')) addProblem('has no role');
      if (!name) addProblem(`has no name: ${element.outerHTML.slice(0, 80)}`);
      if (Math.min(width, height) < MIN_TARGET_SIZE && !element.matches(EXTENDED_TARGET_SELECTOR))
        addProblem(`has a target of ${width}x${height}`);
    }
    if (isText && !element.closest('[aria-disabled=true]')) {
      const contrastRatio = getContrastRatio(element);
      if (contrastRatio < MIN_CONTRAST_RATIO) addProblem(`has a contrast of ${contrastRatio.toFixed(2)}`);
    }
    const isFullscreenVideo = name.endsWith(', fullscreen');
    if (!isFullscreenVideo && isOutsideSafeArea(element)) addProblem('is outside the safe area');
  }
  return [...problems];
}
