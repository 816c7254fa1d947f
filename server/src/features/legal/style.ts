import { Markup } from '../../platform/pages/html';

/** Long text scrolls with the document, so that it prints whole and follows the keys. */
export const LEGAL_STYLE = new Markup(`<style>
body { margin: 0 }
body #drawn-page { position: static; font-synthesis: style }
body #drawn-page main { height: auto; min-height: 100vh; max-width: 720px }
#drawn-page nav { display: flex; align-items: center; justify-content: space-between; padding: 16px }
#drawn-page article { padding: 8px 20px 48px; line-height: 24px }
#drawn-page article h1 { font-size: min(25px, 6.5vw); hyphens: auto }
#drawn-page article > * + * { margin-top: 12px }
#drawn-page article > * + :is(h1, h2) { margin-top: 28px }
#drawn-page article :is(h3, h4, h5, h6) { font: 700 16px/24px var(--bold) }
#drawn-page article :is(strong, th) { font-family: var(--bold) }
#drawn-page article :is(ul, ol) { padding-left: 24px }
#drawn-page article a {
  padding: 0; border: 0; border-radius: 0; color: var(--accent); font: inherit;
  text-decoration: underline;
}
#drawn-page blockquote { padding-left: 12px; border-left: 3px solid var(--line) }
#drawn-page hr { border: 0; border-top: 1px solid var(--line) }
#drawn-page pre { white-space: pre-wrap }
#drawn-page table {
  display: block; overflow-x: auto; overflow-wrap: normal; border-collapse: collapse;
  font-size: 14px; line-height: 20px;
}
#drawn-page :is(th, td) { padding: 8px; border: 1px solid var(--line); text-align: left; vertical-align: top }
</style>`);
