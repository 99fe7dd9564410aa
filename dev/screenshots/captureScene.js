import path from 'node:path';
import { auditPage } from './auditPage.js';
import { openScene } from './openScene.js';

function scrollContent(page, screenCount) {
  return page.evaluate(pageScreenCount => {
    for (const element of document.querySelectorAll('div')) {
      if (window.getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.clientHeight * pageScreenCount;
      }
    }
  }, screenCount);
}

/** Writes the scene's screenshot for each of `targets`, and returns the problems found as texts. */
export async function captureScene(
  scene,
  { page, pageErrors, waitUntilIdle, resetPage },
  { app, language, targets },
) {
  const problems = [];
  await resetPage(scene);
  await page.setViewportSize(targets[0].viewport);

  try {
    const context = await openScene(page, scene, { app, language });
    for (const runStep of scene.steps ?? []) {
      await waitUntilIdle();
      await runStep(context);
    }
  } catch (error) {
    // The screenshot is still taken, because it shows where the scene stopped.
    problems.push(error.message);
  }

  for (const { size, viewport, directory } of targets) {
    await page.setViewportSize(viewport);
    await waitUntilIdle();
    if (scene.scrollScreens !== undefined) {
      await scrollContent(page, scene.scrollScreens);
      await waitUntilIdle();
    }

    await page.screenshot({ path: path.join(directory, `${scene.name}.png`) });
    const violations = await page.evaluate(auditPage);
    problems.push(...violations.map(violation => `${size}: ${violation}`));
  }

  return scene.isCrashExpected ? problems : [...problems, ...pageErrors];
}
