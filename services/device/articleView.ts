/** A scrolling HTML view with JavaScript off, which fills its parent. */
export interface ArticleViewProps {
  /** A complete HTML document. */
  html: string;
  /** The address against which relative URLs in `html` resolve. */
  baseUrl: string;
  backgroundColor: string;
  /** Called in place of navigating. */
  onLinkPress(url: string): void;
}
