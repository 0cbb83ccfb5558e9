import { defineScene } from '../support/scenes';

defineScene('signed-out', async ({ app }) => {
  await app.launch();
  await app.openTab('order');
});
