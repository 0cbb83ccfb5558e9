import { getDemoAccount } from './fixtures';
import { getVisible, openSection, type MeSection } from './orders';
import { defineScene } from './scenes';

/** Defines the loading, error, offline and empty scenes of a section of Me. `contentTestId` marks its loaded content. */
export function defineSectionScenes(section: MeSection, contentTestId: string) {
  const grower = getDemoAccount('qingzhou');

  defineScene(section, async context => {
    await openSection(context, grower, section);
    await getVisible(context.page, contentTestId).first().waitFor();
  });

  defineScene(`${section}-loading`, async context => {
    await context.app.stallCalls(`/${section}`);
    await openSection(context, grower, section);
  });

  defineScene(`${section}-error`, async context => {
    await context.app.failCalls(`/${section}`);
    await openSection(context, grower, section);
    await getVisible(context.page, 'error-state').waitFor();
  });

  defineScene(`${section}-offline`, async context => {
    await openSection(context, grower, section);
    await getVisible(context.page, contentTestId).first().waitFor();
    await context.app.setOffline(true);
  });

  defineScene(`${section}-empty`, async context => {
    await openSection(context, getDemoAccount('newgrower'), section);
    await getVisible(context.page, 'empty-state').waitFor();
  });
}
