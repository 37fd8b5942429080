const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; }
body { background: var(--page); color: var(--primary); font: 15px/1.5 Poppins, system-ui, sans-serif; overflow-wrap: anywhere; }
h1, h2, h3, b, dd, th[scope=col] { font-weight: 600; }
h1 { font-size: clamp(28px, 5vw, 44px); line-height: 1.15; letter-spacing: -.02em; }
h2 { font-size: 20px; letter-spacing: -.01em; }
h3 { font-size: 15px; }
ul { padding: 0; list-style: none; }
a, summary { color: var(--accent-text); }
small { font-size: max(12px, .5em); font-weight: 400; letter-spacing: 0; color: var(--secondary); }
summary { display: flex; align-items: center; gap: 10px; width: fit-content; padding: 12px 0; font-size: 13px; font-weight: 600; cursor: pointer; }
summary::-webkit-details-marker { display: none; }
summary::after { content: ''; width: 7px; height: 7px; border: solid; border-width: 0 2px 2px 0; translate: 0 -2px; rotate: 45deg; }
[open] > summary::after { translate: 0 2px; rotate: 225deg; }
:focus-visible { outline: 2px solid var(--accent-text); outline-offset: 2px; }
.page { max-width: 1080px; margin: auto; padding: clamp(20px, 5vw, 56px) clamp(16px, 4vw, 32px) 32px; }
header { display: flex; align-items: end; justify-content: space-between; gap: 24px; margin-bottom: clamp(16px, 3vw, 28px); }
section { scroll-margin: 16px; }
section > h2 { margin: clamp(28px, 5vw, 48px) 0 12px; }
.overline, .summary h2 { font-size: 12px; font-weight: 600; letter-spacing: .08em; text-transform: uppercase; }
.overline { margin-bottom: 6px; color: var(--accent-text); }
.card, .totals > div { padding: clamp(16px, 2.6vw, 28px); border: 1px solid var(--divider); border-radius: 20px; background: var(--card); }
.note, .error, footer { font-size: 13px; color: var(--secondary); }
.error { color: var(--fault-text); }
.notice { margin-bottom: 12px; padding: 12px 16px; border-radius: 12px; background: var(--warning-tint); color: var(--warning-text); font-size: 14px; }
.button, .outlined { display: inline-grid; place-items: center; min-height: 52px; padding: 0 26px; border: 0; border-radius: 26px; font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; transition: scale .18s; }
.button { background: var(--accent-fill); color: var(--on-accent); }
.outlined { flex: none; border: 1px solid var(--border); background: var(--card); color: var(--primary); font-size: 14px; }
.button:active, .outlined:active, a.step:active { scale: .97; }
.state::before { content: ''; display: inline-block; flex: none; width: 8px; height: 8px; margin-right: 7px; border: 1.5px solid var(--neutral-fill); border-radius: 50%; box-sizing: border-box; }
body:not(.disconnected) .state.live::before { border: 0; background: var(--ok-fill); }
body:not(.disconnected) .if-disconnected, .disconnected .if-connected { display: none; }
.definitions { position: absolute; width: 0; height: 0; }
.figures dt { font-size: 13px; color: var(--secondary); }
.figures dd { font-size: 22px; line-height: 1.3; letter-spacing: -.01em; white-space: nowrap; }
`;

const SUMMARY_STYLES = `
.summary { --secondary: var(--on-summary-muted); --ok-fill: var(--summary-line); --neutral-fill: var(--on-summary-muted); position: relative; display: flex; flex-direction: column-reverse; justify-content: space-between; overflow: hidden; border-radius: 28px; background: linear-gradient(135deg, var(--summary-start), var(--summary-middle) 55%, var(--summary-end)); color: var(--secondary); }
.summary-text { position: relative; padding: clamp(20px, 4vw, 40px); padding-bottom: 0; font-size: 14px; }
.badge { display: inline-flex; align-items: center; margin-bottom: clamp(16px, 3vw, 32px); padding: 6px 14px; border-radius: 18px; background: var(--summary-overlay); color: var(--on-summary); font-size: 13px; font-weight: 600; }
.badge span + span + span { margin-left: .35em; font-weight: 400; }
.headline { color: var(--on-summary); font-size: clamp(52px, 10vw, 96px); font-weight: 600; line-height: 1.15; letter-spacing: -.03em; white-space: nowrap; }
.headline small { font-size: .36em; }
.meter { display: block; width: 100%; max-width: 340px; height: 8px; margin: 8px 0 10px; fill: var(--summary-divider); }
.meter rect + rect { fill: var(--summary-line); }
.live-figures { display: flex; flex-wrap: wrap; gap: 8px 28px; margin-top: 20px; color: var(--on-summary); }
.landscape { display: block; width: 100%; max-height: 220px; aspect-ratio: 2; margin-top: -8px; fill: none; stroke-linecap: round; stroke-linejoin: round; }
.halo, .sun { fill: var(--summary-line); opacity: .06; }
.sun { opacity: .2; }
.generating .sun { opacity: .9; }
.far-hill { fill: color-mix(in srgb, var(--summary-line) 14%, var(--summary-end)); }
.near-hill { fill: color-mix(in srgb, var(--summary-line) 26%, var(--summary-end)); }
.water { fill: color-mix(in srgb, var(--wind-fill) 45%, var(--summary-end)); }
.structure { fill: var(--on-summary); }
.outline, .cells { stroke: var(--on-summary-muted); stroke-width: 2; }
.cells { stroke-width: 1; opacity: .6; }
.panel { fill: var(--summary-end); }
.totals { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; margin-top: 12px; }
.totals > div { min-width: 0; padding: clamp(14px, 2vw, 22px); }
.totals > :last-child:nth-child(odd) { grid-column: span 2; }
.totals dd { font-size: clamp(19px, 3vw, 32px); }
.totals [data-figure=co2Total] dd { color: var(--accent-text); }
.embed .summary { height: 100vh; min-height: 280px; border-radius: 0; }
.summary:has(.live-figures > :only-child) .landscape { margin-top: -56px; }
.embed .landscape { min-height: 0; }
.embed h1 { margin-top: 4px; overflow: hidden; font-size: 16px; line-height: 44px; text-overflow: ellipsis; white-space: nowrap; }
.embed .badge { margin-bottom: 16px; }
.embed .live-figures { margin-top: 8px; }
.embed a { color: var(--on-summary); text-underline-offset: 4px; }
@media (prefers-reduced-motion: no-preference) {
  .generating .rotor { animation: turn 6s linear infinite; }
  @keyframes turn { to { rotate: 1turn; } }
}
`;

const ASSET_STYLES = `
.assets { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr)); gap: 12px; }
.assets li { display: grid; grid-template-columns: auto 1fr auto; align-items: center; gap: 12px; padding: 16px; }
.assets p { font-size: 12px; color: var(--secondary); }
.icon { width: 46px; height: 46px; padding: 11px; border-radius: 12px; background: var(--tint); fill: var(--text); }
.values { text-align: right; white-space: nowrap; }
.values b { font-size: 19px; }
#assets .steps { justify-content: center; margin-top: 8px; }
#assets .steps a { padding: 12px; }
`;

const HISTORY_STYLES = `
.periods { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 12px; }
.periods > div { flex: 1 1 260px; }
.tabs { display: flex; padding: 4px; border-radius: 26px; background: var(--muted); }
.tabs a { flex: 1; border-radius: 22px; color: var(--secondary); font-size: 14px; line-height: 44px; text-align: center; text-decoration: none; }
.tabs a:hover { color: var(--primary); }
.tabs a[aria-current=true] { background: var(--accent-fill); color: var(--on-accent); font-weight: 600; }
.steps { display: flex; align-items: center; justify-content: space-between; gap: 8px; }
.step { flex: none; width: 44px; height: 44px; padding: 10px; border: 1px solid var(--border); border-radius: 50%; fill: none; stroke: var(--primary); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
span.step { opacity: .3; }
.period-figures { display: flex; flex-wrap: wrap; gap: 12px clamp(20px, 5vw, 56px); margin-top: 20px; }
[data-series] { color: var(--text); fill: var(--fill); }
[data-series=consumption] { color: var(--neutral-text); fill: var(--neutral-fill); }
.legend { display: flex; gap: 16px; margin: 20px 0 16px; font-size: 12px; }
.legend li::before { content: ''; display: inline-block; width: 12px; height: 4px; margin: 0 6px 2px 0; border-radius: 2px; background: currentColor; }
.chart { padding-left: 40px; }
.chart svg { overflow: visible; }
.chart line { stroke: var(--border); stroke-dasharray: 2 5; }
.chart text { fill: var(--secondary); font-size: 11px; }
.chart stop { stop-color: var(--fill); }
.chart a:hover { opacity: .7; }
.line { fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; vector-effect: non-scaling-stroke; }
.empty { display: grid; place-items: center; height: 200px; color: var(--secondary); }
details:last-child:not([open]) { margin-bottom: -10px; }
table { width: 100%; margin-bottom: 12px; border-collapse: collapse; font-size: 13px; }
th, td { height: 44px; border-top: 1px solid var(--divider); font-weight: 400; text-align: right; }
th:first-child { text-align: left; }
th a { display: inline-block; padding: 12px 0; }
`;

const FORM_STYLES = `
#subscribe { display: grid; align-items: center; gap: 16px 48px; margin-top: clamp(28px, 5vw, 48px); }
#subscribe div p, .message .card > p { color: var(--secondary); }
.subscription { display: grid; gap: 8px; text-align: left; }
.subscription label { font-size: 13px; color: var(--secondary); }
.subscription input { width: 100%; height: 52px; padding: 0 20px; border: 1px solid var(--input-border); border-radius: 26px; background: var(--muted); color: inherit; font: inherit; font-size: 16px; }
.subscription input[aria-invalid=true] { border-color: var(--fault-text); }
footer { display: flex; flex-wrap: wrap; align-items: start; justify-content: space-between; gap: 0 32px; margin-top: 20px; }
footer details { flex: 1 1 280px; }
code { display: block; margin-bottom: 8px; padding: 12px; border-radius: 12px; background: var(--card); color: var(--primary); font-size: 12px; user-select: all; }
.credit { display: flex; align-items: center; gap: 10px; min-height: 44px; }
.logo { flex: none; width: 26px; height: 26px; }
.message { display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 12px; min-height: 100vh; padding: 16px; }
.message .card { display: grid; gap: 16px; width: 100%; max-width: 440px; padding: 36px 24px 24px; border-radius: 28px; text-align: center; }
.message-icon { width: 72px; height: 72px; margin: auto; padding: 19px; border-radius: 50%; background: var(--tint); fill: none; stroke: var(--text); stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.message h1 { margin-bottom: -8px; font-size: 22px; }
.message .button { width: 100%; margin-top: 8px; }
`;

const RESPONSIVE_STYLES = `
@media (max-width: 359px) {
  .totals dt { font-size: 12px; }
  .period-figures { display: grid; grid-template-columns: 1fr 1fr; }
}
@media (max-width: 559px) {
  .outlined, .year-tick:nth-of-type(odd), .embed .live-figures { display: none; }
}
@media (min-width: 560px) {
  .summary { display: block; min-height: 340px; }
  .summary-text { width: 56%; padding-bottom: 40px; }
  .landscape { position: absolute; right: 0; bottom: 0; width: 66%; max-height: 100%; }
}
@media (min-width: 720px) {
  .totals { grid-template-columns: none; grid-auto-flow: column; grid-auto-columns: 1fr; }
  .totals > :last-child:nth-child(odd) { grid-column: auto; }
  .periods > div { flex: 0 1 300px; }
  #subscribe { grid-template-columns: 1fr 1fr; }
  #subscribe form { grid-template-columns: 1fr auto; }
  #subscribe form :is(label, p) { grid-column: span 2; }
  #subscribe button { grid-area: 2 / 2; }
}
`;

/** The rules of every public document. Their colours are the variables that styles.ts takes from the app's theme. */
export const COMPONENT_STYLES = [
  BASE_STYLES,
  SUMMARY_STYLES,
  ASSET_STYLES,
  HISTORY_STYLES,
  FORM_STYLES,
  RESPONSIVE_STYLES,
].join('');
