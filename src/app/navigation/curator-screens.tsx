import type { ReactElement } from 'react';
import { ArticleEditorScreen } from '../../features/curation/screens/article-editor-screen';
import { CuratedShopScreen } from '../../features/curation/screens/curated-shop-screen';
import { CuratorTabs } from './curator-tabs';
import { Stack } from './stack';

export function renderCuratorScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="CuratorTabs" component={CuratorTabs} />
      <Stack.Screen name="CuratedShop" component={CuratedShopScreen} />
      <Stack.Screen name="ArticleEditor" component={ArticleEditorScreen} />
    </Stack.Group>
  );
}
