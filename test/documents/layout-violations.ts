import type { Page } from '@playwright/test';

/** Describes each line of the loaded document that leaves its box or overlaps another line. */
export function findLayoutViolations(page: Page): Promise<string[]> {
  // The callback runs in the browser, so it avoids syntax that Babel compiles to imported helpers.
  return page.evaluate(() => {
    const TOLERANCE = 0.75;
    const violations: string[] = [];
    document.querySelectorAll('.page').forEach((pageElement, pageIndex) => {
      const getBounds = (selector: string) =>
        pageElement.querySelector(selector)!.getBoundingClientRect();
      const report = (problem: string) => violations.push(`page ${pageIndex + 1}: ${problem}`);
      const pageBounds = pageElement.getBoundingClientRect();
      if (getBounds('.content').bottom > getBounds('.footer').top)
        report('content reaches the footer');
      if (!pageElement.querySelector('.content .line')) report('page is blank');

      const lines = Array.from(pageElement.querySelectorAll('.content .line, .footer .line')).map(
        (line) => {
          const range = document.createRange();
          range.selectNodeContents(line);
          return {
            text: line.textContent,
            box: line.getBoundingClientRect(),
            ink: range.getBoundingClientRect(),
          };
        },
      );
      lines.forEach((line, lineIndex) => {
        if (line.ink.width > line.box.width + TOLERANCE) report(`"${line.text}" exceeds its box`);
        if (line.box.left < pageBounds.left || line.box.right > pageBounds.right) {
          report(`"${line.text}" leaves the page`);
        }
        lines.slice(lineIndex + 1).forEach((other) => {
          const overlapX =
            Math.min(line.box.right, other.box.right) - Math.max(line.box.left, other.box.left);
          const overlapY =
            Math.min(line.box.bottom, other.box.bottom) - Math.max(line.box.top, other.box.top);
          if (overlapX > TOLERANCE && overlapY > TOLERANCE)
            report(`"${line.text}" overlaps "${other.text}"`);
        });
      });
    });
    return violations;
  });
}
