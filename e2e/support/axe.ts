import axe from 'axe-core';

/** What axe finds serious or critical in a page or frame, one line each. */
export const seriousViolations = async page => {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() => globalThis.axe.run());
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
};
