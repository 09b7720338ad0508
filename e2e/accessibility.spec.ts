// The minified build is cheaper to inject into each page.
import axe from 'axe-core/axe.min.js';

import { expect } from './support/fixtures';
import { defineSceneTests } from './support/scenes';

const FAILING_IMPACTS = ['serious', 'critical'];

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  rules: {
    // This rule is slow, and its findings are never more than moderate.
    region: { enabled: false },
  },
};

/** react-native-web gives a modal its role one render after its content. */
function waitForModalRole(page) {
  return page.waitForFunction(
    () => !document.querySelector('[aria-modal]') || !!document.querySelector('[aria-modal][role]'),
  );
}

async function listViolations(page) {
  await waitForModalRole(page);
  // Once per document: a second run of the same copy takes about two thirds of the time.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (options) => (await window.axe.run(options)).violations, AXE_OPTIONS);
}

defineSceneTests(async (page, name) => {
  const findings = (await listViolations(page))
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
});
