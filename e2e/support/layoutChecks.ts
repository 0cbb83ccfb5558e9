import type { Page } from '@playwright/test';

/** Lists small or unnamed controls, clipped text and untranslated keys on the visible screen. */
export function findLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 43.5;
    const CONTROLS =
      'input, textarea, [role=button], [role=radio], [role=switch], [role=tab], [role=link], [role=checkbox]';
    const TRANSLATION_KEY = /^[a-z]+(\.[a-zA-Z_]+)+$|{{|\bundefined\b|\bNaN\b/;

    const listVisible = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        element =>
          element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );
    const getName = (element: HTMLElement) =>
      element.ariaLabel ?? element.innerText.trim();

    function isClipped(text: HTMLElement) {
      const { left, right } = text.getBoundingClientRect();
      for (
        let parent = text.parentElement;
        parent;
        parent = parent.parentElement
      ) {
        const { overflowX } = getComputedStyle(parent);
        if (overflowX !== 'visible') {
          const bounds = parent.getBoundingClientRect();
          return (
            overflowX === 'hidden' &&
            (left < bounds.left - 1 || right > bounds.right + 1)
          );
        }
      }
      return false;
    }

    const faults: string[] = [];
    for (const control of listVisible(CONTROLS)) {
      if (
        Math.min(control.offsetWidth, control.offsetHeight) < MIN_TARGET_SIZE
      ) {
        faults.push(
          `${control.offsetWidth}×${control.offsetHeight} target: ${getName(control)}`,
        );
      }
      if (!getName(control)) {
        faults.push(`unnamed control: ${control.outerHTML.slice(0, 200)}`);
      }
    }
    for (const text of listVisible('[dir=auto]:not(input, textarea)')) {
      if (isClipped(text)) {
        faults.push(`clipped text: ${text.innerText}`);
      }
      if (TRANSLATION_KEY.test(text.innerText)) {
        faults.push(`untranslated text: ${text.innerText}`);
      }
    }
    return faults;
  });
}
