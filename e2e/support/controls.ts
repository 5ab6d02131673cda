import { expect, type Page } from '@playwright/test';

import { sizes } from '../../src/theme/metrics';

/** Runs in the page. Returns one message per missing role, missing name or small target. */
function findControlViolations(elements: Element[], minimumSize: number): string[] {
  return elements
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .flatMap((element) => {
      const name = element.ariaLabel ?? element.textContent;
      const { width, height } = element.getBoundingClientRect();
      const violations = [];
      if (!element.role && !element.matches('input, textarea')) {
        violations.push('has no role');
      }
      // An icon is a private-use character, which is not a name.
      if (!/[\p{L}\p{N}]/u.test(name)) {
        violations.push('has no name');
      }
      if (Math.round(Math.min(width, height)) < minimumSize) {
        violations.push(`measures ${width}×${height}`);
      }
      return violations.map((violation) => `<${element.localName}> "${name}" ${violation}`);
    });
}

/** Fails the test, without stopping it, unless each control has a role, a name and a full target. */
export async function expectAccessibleControls(page: Page, screenName: string) {
  const violations = await page
    // A Modal's focus trap consists of focusable elements with the role "none".
    .locator('button, input, textarea, [tabindex="0"]:not([role="none"], [role="presentation"])')
    .evaluateAll(findControlViolations, sizes.touchTarget);
  expect.soft(violations, `Controls of ${screenName}`).toEqual([]);
}
