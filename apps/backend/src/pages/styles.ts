import { DARK, LIGHT, type Palette } from "@kratje/rules/display/palette";

function variables(selector: string, colors: Record<string, string>): string {
  const declared = Object.entries(colors).map(([name, color]) => `--${name}: ${color}`);
  return `${selector} { ${declared.join("; ")} }`;
}

function paletteRules({ lists, ...general }: Palette): string {
  const ofLists = Object.entries(lists).map(([list, colors]) => variables(`.${list}`, colors));
  return [variables(":root", general), ...ofLists].join("\n");
}

export const STYLES = `
:root { color-scheme: light dark }
${paletteRules(LIGHT)}
@media (prefers-color-scheme: dark) {
${paletteRules(DARK)}
}

* { box-sizing: border-box; margin: 0; padding: 0 }
body {
  max-width: 58rem; margin: auto; padding: 0 16px;
  background: var(--background); color: var(--text);
  font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere;
}
main { display: grid; gap: 16px }
p { color: var(--muted) }
a { display: inline-flex; align-items: center; min-height: 44px; text-decoration: none }
a:hover { text-decoration: underline }
a:active { opacity: .8 }
a:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px }
footer { padding: 32px 0; color: var(--muted); font-size: .8125rem; text-align: center }

.masthead, .heading, .list header {
  display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between;
}
.masthead { padding: 12px 0 }
.brand { display: flex; align-items: center; gap: 10px; font-size: 1.125rem; font-weight: 700 }
.language { padding: 0 8px; color: var(--muted); font-size: .875rem }
.language.chosen { color: var(--primary); font-weight: 700 }

.heading { gap: 16px; padding: 12px 0 8px }
.heading h1 { margin: 2px 0 4px; font-size: clamp(1.75rem, 5vw, 2.5rem); line-height: 1.15 }
.eyebrow {
  color: var(--primary); font-size: .75rem; font-weight: 700;
  letter-spacing: .06em; text-transform: uppercase;
}
.button {
  padding: 0 20px; border-radius: 22px;
  background: var(--primary); color: var(--onPrimary); font-size: .875rem; font-weight: 600;
}

.card {
  overflow: hidden; border-radius: 12px;
  background: var(--surface); box-shadow: 0 1px 3px rgb(0 0 0 / .12);
}
.list header {
  column-gap: 16px; padding: 12px 16px;
  border-bottom: 3px solid var(--accent); background: var(--tint); color: var(--ink);
}
.list h2 { font-size: 1rem }
.list header p { color: inherit; font-size: .8125rem }
.list ul { display: grid; list-style: none }
.beer { padding: 12px 16px; box-shadow: 1px 0 var(--divider), 0 1px var(--divider) }
.beer h3 { font-size: .9375rem }
.beer p { font-size: .8125rem }
.counted { display: grid; grid-template-columns: 1fr auto; align-items: start; gap: 12px }
.total {
  margin: -4px 0 0; padding: 3px 10px; border-radius: 8px; white-space: nowrap;
  background: var(--tint); color: var(--ink); font-size: .8125rem; font-weight: 700;
}
.batch {
  width: fit-content; margin-top: 6px; padding: 2px 8px; border-radius: 8px;
  background: var(--variant); color: var(--text);
}

.notice { margin-top: 16px; padding: 56px 24px; text-align: center }
.notice h1, .notice h2 { font-size: 1.375rem }
.notice p { max-width: 26rem; margin: 8px auto 0 }

@media (min-width: 44rem) {
  .heading { padding: 40px 0 16px }
  .columns { grid-template-columns: 1fr 1fr }
}
@media print {
  nav, .button { display: none }
  .beer { break-inside: avoid }
}
`;
