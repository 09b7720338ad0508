import AxeBuilder from '@axe-core/playwright';

import { expect } from './support/fixtures';
import { defineSceneTests } from './support/scenes';

defineSceneTests(async (page, name) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();

  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
});
