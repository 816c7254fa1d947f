import { basename } from 'node:path';

/** For a page that stands alone. Under the others the app loads its fonts itself. */
export const fontFace = (address: string): string =>
  `@font-face { font-family: ${basename(address).split('.')[0]}; src: url("${address}"); font-display: swap }`;

/** The app's look. */
export const PAGE_STYLE = `
#drawn-page {
  --sunken: #EBE2D1; --ground: #F7F0E2; --surface: #FFFFFF; --line: #E0D7C7; --ink: #311C0C;
  --soft-ink: #6B5A4B; --accent: #AD4B14; --accent-tint: #FBE7D6; --on-accent: #FFFFFF;
  --system: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  --bold: Figtree_700Bold, var(--system);
  --heading: BricolageGrotesque_700Bold, var(--system);
  position: fixed; inset: 0; z-index: 1; background: var(--sunken); color: var(--ink);
  font: 16px/22px Figtree_400Regular, var(--system); font-synthesis: none; overflow-wrap: anywhere;
}
@media (prefers-color-scheme: dark) {
  #drawn-page {
    --sunken: #131313; --ground: #1C1C1C; --surface: #2C2C2C; --line: #4F4B45; --ink: #F7F0E2;
    --soft-ink: #BFB4A5; --accent: #FF8C42; --accent-tint: #43301F; --on-accent: #1C1C1C;
  }
}
:where(#drawn-page *) { box-sizing: border-box; margin: 0 }
#drawn-page main {
  display: flex; flex-direction: column; height: 100%; max-width: 560px; margin: auto;
  background: var(--ground);
}
#drawn-page b { font-family: var(--bold) }
#drawn-page h1 { font: 700 25px/30px var(--heading); letter-spacing: -0.3px }
#drawn-page h2, #drawn-page .brand, #drawn-page .notice h1 { font: 700 19px/24px var(--heading) }
#drawn-page small { display: block; font-size: 14px; line-height: 20px }
#drawn-page small, #drawn-page .soft { color: var(--soft-ink) }
#drawn-page .content { flex: 1; overflow-y: auto }
#drawn-page header {
  position: relative; height: 200px; margin-bottom: -32px; padding: 16px;
  background:
    radial-gradient(circle 76px at 64% 26%, #FFF3 99%, transparent),
    radial-gradient(90% 34% at 24% 100%, #0002 99%, transparent),
    var(--sky);
}
#drawn-page header img { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: cover }
#drawn-page .brand {
  position: relative; display: inline-block; padding: 10px 16px; border-radius: 22px;
  background: var(--surface); color: var(--accent);
}
#drawn-page section {
  position: relative; display: grid; gap: 8px; margin: 0 16px 12px; padding: 16px; border-radius: 20px;
  background: var(--surface); box-shadow: 0 2px 8px #311C0C14;
}
#drawn-page .tags { display: flex; flex-wrap: wrap; gap: 6px; font-size: 12px; line-height: 16px }
#drawn-page .tags b {
  padding: 3px 8px; border-radius: 12px; background: var(--accent-tint); color: var(--accent);
}
#drawn-page .tags .plain { background: var(--ground); color: var(--ink) }
#drawn-page .when { display: flex; align-items: center; gap: 12px; padding-top: 4px }
#drawn-page time {
  flex: none; display: grid; place-content: center; width: 52px; height: 52px; border-radius: 12px;
  background: var(--accent); color: var(--on-accent);
  font: 700 12px/16px var(--bold); text-align: center; text-transform: uppercase;
}
#drawn-page time b { font: 700 21px/23px var(--heading) }
#drawn-page footer {
  display: grid; gap: 8px; padding: 12px 16px calc(12px + env(safe-area-inset-bottom));
  border-top: 1px solid var(--line); background: var(--surface);
}
#drawn-page .row { display: flex; gap: 8px }
#drawn-page .row > * { flex: auto; padding-inline: 8px }
#drawn-page :is(a, button) {
  padding: 14px 16px; border: 1px solid var(--line); border-radius: 14px; background: none;
  color: inherit; font: 700 16px/22px var(--bold); text-align: center; text-decoration: none;
  cursor: pointer;
}
#drawn-page :is(a, button):active { opacity: 0.65 }
#drawn-page .primary { border-color: var(--accent); background: var(--accent); color: var(--on-accent) }
#drawn-page .minor { padding: 12px; border: 0; color: var(--accent); font-size: 14px; line-height: 20px }
#drawn-page .open-in-app { display: contents }
#drawn-page .open-in-app aside { display: none; order: -1; gap: 4px; padding-bottom: 4px }
#drawn-page .open-in-app:focus-within aside { display: grid }
#drawn-page .choices { display: flex; flex-wrap: wrap; gap: 8px }
#drawn-page .choices > * { flex: auto }
#drawn-page .facts { grid-auto-flow: column; grid-auto-columns: 1fr; gap: 16px }
#drawn-page :is(.prose, .facts small) { white-space: pre-line }
#drawn-page .notice {
  display: grid; justify-items: center; gap: 6px; max-width: 384px; margin: auto; padding: 32px;
  text-align: center;
}
#drawn-page .notice .brand { margin: 14px 0 24px }
#drawn-page .notice :is(a, .primary) { margin-top: 10px }
#drawn-page .notice button { width: 100% }
`;
