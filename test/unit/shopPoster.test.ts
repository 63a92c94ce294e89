import { createPosterHtml } from '@/src/components/merchant/createPosterHtml';

test('a shop name with markup stays text in the poster', async () => {
  const html = await createPosterHtml('<b>Fish & "Chips"</b>', 'skaftin:m:merchant-1');

  expect(html).toContain('>&lt;b&gt;Fish &amp; &quot;Chips&quot;&lt;/b&gt;</h1>');
  expect(html).not.toContain('<b>');
});
