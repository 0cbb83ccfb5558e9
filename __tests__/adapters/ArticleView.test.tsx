import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ArticleView } from '../../adapters/ArticleView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const BASE_URL = 'https://api.example.com';
const LINK_URL = 'https://example.org/care';

function renderArticle(os) {
  jest.replaceProperty(Platform, 'OS', os);
  const onLinkPress = jest.fn();
  render(
    <ArticleView
      html="<p>Water</p>"
      baseUrl={BASE_URL}
      backgroundColor="white"
      onLinkPress={onLinkPress}
    />,
  );
  return {
    onLinkPress,
    shouldLoad: screen.root.props.onShouldStartLoadWithRequest,
  };
}

afterEach(() => jest.restoreAllMocks());

test('JavaScript is off', () => {
  renderArticle('android');

  expect(screen.root).toHaveProp('javaScriptEnabled', false);
});

test('iOS loads the document itself', () => {
  const { shouldLoad } = renderArticle('ios');

  expect(shouldLoad({ url: `${BASE_URL}/`, navigationType: 'other' })).toBe(
    true,
  );
});

test('iOS ignores a navigation that the reader did not start', () => {
  const { shouldLoad, onLinkPress } = renderArticle('ios');

  expect(shouldLoad({ url: LINK_URL, navigationType: 'other' })).toBe(false);
  expect(onLinkPress).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'click'],
  ['android', 'other'],
])('a link on %s is reported and not loaded', (os, navigationType) => {
  const { shouldLoad, onLinkPress } = renderArticle(os);

  expect(shouldLoad({ url: LINK_URL, navigationType })).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith(LINK_URL);
});
