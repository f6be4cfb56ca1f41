import type { FullConfig } from '@playwright/test';

/** Requests the bundle once, so that no test spends its timeout on Metro's first build. */
export default async function buildPreview(config: FullConfig) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)[1].replaceAll('&amp;', '&');
  const response = await fetch(new URL(bundlePath, baseURL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro answered ${response.status}: ${body.slice(0, 2000)}`);
}
