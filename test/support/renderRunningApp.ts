import { advanceTime, pressButton, renderPairedApp } from './renderApp';

/** Opens Home one second into a 60-minute session that started at 09:00 at level 52. */
export async function renderRunningApp() {
  const phone = await renderPairedApp();
  await pressButton('Start');
  await advanceTime(1000);
  return phone;
}
