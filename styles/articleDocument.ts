import { radii, sizes, spacing, type Palette } from '../theme';

interface ArticleDocument {
  title: string;
  dateText: string;
  coverUrl: string | null;
  /** HTML that the server has sanitised. */
  body: string;
  /** The only origin from which the document may load images. */
  serverUrl: string;
  colors: Palette;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function buildStylesheet(colors: Palette): string {
  // -apple-system-body follows the iOS text size; Android's web view scales text by itself.
  return `
    html { font-family: Roboto, Arial, sans-serif; font: -apple-system-body; }
    body {
      box-sizing: border-box; max-width: ${sizes.contentWidth}px; margin: 0 auto;
      padding: ${spacing.xs}px ${spacing.lg}px ${spacing.xl}px; line-height: 1.7;
      background: ${colors.background}; color: ${colors.text}; overflow-wrap: break-word;
    }
    h1 { margin: 16px 0 4px; font-size: 1.45rem; line-height: 1.3; }
    h2, h3, h4 { margin: 28px 0 8px; font-size: 1.12rem; line-height: 1.4; }
    p, ul, ol, figure { margin: 12px 0; }
    ul, ol { padding-left: 1.4em; }
    li { margin: 6px 0; }
    a, li::marker { color: ${colors.primary}; }
    img { max-width: 100%; border-radius: ${radii.card}px; }
    .cover { display: block; width: 100%; max-height: 50vh; aspect-ratio: 4 / 3; object-fit: cover; background: ${colors.fill}; }
    .date, figcaption { margin-top: 0; color: ${colors.muted}; font-size: 0.85rem; }
    blockquote {
      margin: 20px 0; padding: 2px 16px; border-radius: ${radii.card}px;
      background: ${colors.primaryTint}; color: ${colors.primary};
    }
    table { width: 100%; margin: 16px 0; border-collapse: collapse; font-size: 0.875rem; line-height: 1.5; }
    th, td { padding: 10px 8px; border-bottom: 1px solid ${colors.border}; text-align: left; overflow-wrap: anywhere; }
    th { background: ${colors.fill}; overflow-wrap: normal; }
    hr { border: 0; border-top: 1px solid ${colors.border}; }`;
}

/** Builds the themed page that `ArticleView` shows. */
export function buildArticleDocument({
  title,
  dateText,
  coverUrl,
  body,
  serverUrl,
  colors,
}: ArticleDocument): string {
  const policy = `default-src 'none'; style-src 'unsafe-inline'; img-src ${serverUrl}/`;
  const cover = coverUrl
    ? `<img class="cover" alt="" src="${escapeHtml(serverUrl + coverUrl)}">`
    : '';
  return `<!doctype html>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="${escapeHtml(policy)}">
    <style>${buildStylesheet(colors)}</style>
    ${cover}
    <h1>${escapeHtml(title)}</h1>
    <p class="date">${escapeHtml(dateText)}</p>
    ${body}`;
}
