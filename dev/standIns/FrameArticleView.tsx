import type { SyntheticEvent } from 'react';
import type { ArticleViewProps } from '../../services/device/articleView';

/** Shows an article in an iframe without scripts. Browser only. */
export function FrameArticleView({
  html,
  baseUrl,
  backgroundColor,
  onLinkPress,
}: ArticleViewProps) {
  const base = document.createElement('base');
  base.href = baseUrl;
  const article = new DOMParser().parseFromString(html, 'text/html');
  article.head.prepend(base);

  function interceptLinks(event: SyntheticEvent<HTMLIFrameElement>): void {
    event.currentTarget.contentDocument?.addEventListener('click', click => {
      const link = (click.target as Element).closest('a');
      if (link) {
        click.preventDefault();
        onLinkPress(link.href);
      }
    });
  }

  const style = { flex: 1, width: '100%', border: 0, backgroundColor };
  return (
    <iframe
      title="Article"
      data-testid="article-frame"
      sandbox="allow-same-origin"
      srcDoc={`<!doctype html>${article.documentElement.outerHTML}`}
      onLoad={interceptLinks}
      style={style}
    />
  );
}
