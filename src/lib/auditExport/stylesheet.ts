import { Html } from './html';

export const STYLESHEET = new Html(`<style>
  @page { size: A4; margin: 14mm; }
  body { margin: 0; color: #09090b; font: 12px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1 { margin: 2px 0 10px; font-size: 24px; overflow-wrap: anywhere; }
  h2 { margin: 22px 0 6px; font-size: 15px; break-after: avoid; }
  .brand { margin: 0; color: #155dfc; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
  .muted, .legend, th { color: #52525b; }
  .hash { font-family: Menlo, "Roboto Mono", monospace; font-size: 11px; }
  .legend b:not(:first-child) { margin-left: 12px; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4px 12px 4px 0; border-bottom: 1px solid #e4e4e7; text-align: left; vertical-align: top; }
  th, td:first-child { white-space: nowrap; }
  td:last-child { overflow-wrap: anywhere; }
  svg { display: block; box-sizing: border-box; width: 100%; margin-top: 16px; border: 1px solid #d4d4d8; }
  polygon, polyline { stroke: currentColor; stroke-linejoin: round; }
  .zone { color: #0a7a38; fill: #e4f7ea; stroke-width: 1.2; }
  .trace { color: #155dfc; fill: none; stroke-width: 0.7; }
  .geofence { color: #e8710a; fill: none; stroke-width: 1.5; }
  .alarm { color: #c8101e; fill: currentColor; stroke: #fff; }
  .scale { fill: none; stroke: #09090b; stroke-width: 1.5; }
</style>`);
