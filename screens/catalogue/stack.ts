import { ArticleScreen } from './ArticleScreen';
import { ArticlesScreen } from './ArticlesScreen';
import { CatalogueScreen } from './CatalogueScreen';
import { SeriesScreen } from './SeriesScreen';
import { VarietyScreen } from './VarietyScreen';

/** Shown with the tab bar. */
export const catalogueTabScreens = {
  Catalogue: CatalogueScreen,
  Series: SeriesScreen,
  Articles: ArticlesScreen,
};

export const catalogueScreens = {
  Variety: { screen: VarietyScreen, linking: 'varieties/:varietyId' },
  Article: ArticleScreen,
};
