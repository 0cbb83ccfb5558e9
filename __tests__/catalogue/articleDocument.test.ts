import { buildArticleDocument } from '../../styles/articleDocument';
import { darkPalette } from '../../theme';

const ARTICLE = {
  title: 'Watering',
  dateText: '6 Jan 2027',
  coverUrl: '/media/cover.jpg',
  body: '<p>Less often.</p>',
  serverUrl: 'https://api.lanyuan.example',
  colors: darkPalette,
};

it('shows markup in the title as text', () => {
  const html = buildArticleDocument({
    ...ARTICLE,
    title: '<img src="x"> & pH',
  });
  expect(html).toContain('<h1>&#60;img src=&#34;x&#34;&#62; &#38; pH</h1>');
});

it('allows images from the server alone', () => {
  expect(buildArticleDocument(ARTICLE)).toMatch(
    /content="default-src &#39;none&#39;;.* img-src https:\/\/api\.lanyuan\.example\/"/,
  );
});

it('has no cover element without a cover', () => {
  expect(buildArticleDocument({ ...ARTICLE, coverUrl: null })).not.toContain(
    '<img',
  );
});
