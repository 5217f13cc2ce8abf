import { html } from '../../../shared/documents/html';
import palette from '../../../theme/palette.json';

const toCustomProperties = (colours: Record<string, string>) =>
  Object.entries(colours)
    .map(([name, value]) => `--${name}: ${value}`)
    .join('; ');

/** Font URLs are relative, so they also work when PUBLIC_URL has a path. */
export const BASE_STYLES = html`<style>
  :root { ${toCustomProperties(palette.light)}; }
  @media (prefers-color-scheme: dark) { :root { ${toCustomProperties(palette.dark)}; } }
  @font-face { font-family: Fraunces; font-weight: 700; font-display: swap; src: url(../fonts/Fraunces-Bold.ttf); }
  @font-face { font-family: Jakarta; font-weight: 400; font-display: swap; src: url(../fonts/PlusJakartaSans-Regular.ttf); }
  @font-face { font-family: Jakarta; font-weight: 600; font-display: swap; src: url(../fonts/PlusJakartaSans-SemiBold.ttf); }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { scroll-padding: 16px 0 96px; }
  body { display: flex; flex-direction: column; max-width: 520px; min-height: 100dvh; margin: auto; padding: 0 16px; background: var(--paper); color: var(--oak); font: 1rem/1.45 Jakarta, system-ui, sans-serif; overflow-wrap: anywhere; }
  header, h1, h2, h3 { color: var(--stout); font-family: Fraunces, Georgia, serif; font-weight: 700; line-height: 1.15; }
  header { padding: 20px 0 16px; color: var(--bitters); font-size: 1.125rem; }
  main { display: flex; flex: 1; flex-direction: column; gap: 12px; padding-bottom: 16px; }
  h1 { font-size: 1.875rem; }
  h2 { margin-top: 12px; font-size: 1.25rem; }
  a { color: inherit; text-decoration: none; }
  a:active, button:active { opacity: 0.6; }
  :focus-visible { outline: 2px solid var(--bitters); outline-offset: 2px; }
  footer { position: sticky; bottom: 0; padding: 12px 0 max(16px, env(safe-area-inset-bottom)); background: var(--paper); }
  footer a { display: block; padding: 14px; border-radius: 999px; background: var(--bitters); color: var(--on-bitters); font-weight: 600; text-align: center; }
  .glass { flex: none; width: 96px; border-radius: 27%; background: var(--well); fill: none; stroke-width: 1.1; stroke-linecap: round; stroke-linejoin: round; }
  .liquid { fill: var(--bitters); }
  .message { display: grid; gap: 16px; justify-items: center; margin: auto; padding: 0 16px 48px; text-align: center; }
</style>`;
