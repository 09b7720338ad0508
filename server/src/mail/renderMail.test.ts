import { expect, it } from 'vitest';

import { renderMailHtml } from './renderMail.ts';

it('escapes markup in the introduction', () => {
  const html = renderMailHtml({
    subject: 'Invitation',
    introduction: '<b>Heron</b> invites you',
    actionLabel: 'Accept',
    actionUrl: 'https://pace.example.com',
    footnote: '',
  });

  expect(html).toContain('&lt;b&gt;Heron&lt;/b&gt; invites you');
});
