/** The frame is plain HTML in colours of its own, so that nobody takes it for a part of the app. */
export const STYLES = `
.sim { flex: 1; display: flex; flex-direction: column; min-width: 0; }
.sim-screen { flex: 1; display: flex; position: relative; min-height: 0; min-width: 0; }
.sim-app { flex: 1; display: flex; flex-direction: column; min-width: 0; }
.sim-app[inert] { visibility: hidden; }
.sim-panel, .sim-system { font: 15px/1.4 system-ui, sans-serif; color: #e9eef5; box-sizing: border-box; }
.sim-panel { background: #1b2735; position: relative; z-index: 10000; }
.sim-panel summary { padding: 11px 16px; cursor: pointer; font-weight: 600; font-variant-numeric: tabular-nums; }
.sim-controls { padding: 0 16px 16px; max-height: 42vh; overflow: auto; }
.sim-panel fieldset { border: 0; margin: 14px 0 0; padding: 0; display: flex; flex-wrap: wrap; gap: 6px; }
.sim-panel legend { padding: 0 0 6px; font-size: 14px; color: #a9b9cc; }
.sim-panel p, .sim-system p { margin: 0; }
.sim-panel button, .sim-system button {
  flex: auto; min-height: 44px; padding: 0 12px; border: 0; border-radius: 6px;
  font: inherit; color: inherit; background: #31445a; cursor: pointer;
}
.sim-panel button:active, .sim-system button:active { filter: brightness(1.3); }
.sim-panel button:disabled { opacity: 0.45; cursor: default; }
.sim-panel button[aria-pressed='true'] { background: #a8d1ff; color: #0c1622; }
.sim-system {
  position: absolute; inset: 0; z-index: 9999; padding: 12vh 24px 24px; overflow: auto; background: #0c1622;
  display: flex; flex-direction: column; align-items: center; gap: 16px; text-align: center;
}
.sim-system h1 { margin: 0; font-size: 64px; font-weight: 300; line-height: 1; }
.sim-system > button { flex: none; min-width: 200px; }
.sim-notice { width: min(100%, 360px); box-sizing: border-box; padding: 12px; border-radius: 10px; background: #1b2735; text-align: left; }
.sim-notice div { display: flex; gap: 6px; }
.sim-notice button { margin-top: 8px; }
@media (min-width: 760px) {
  .sim { flex-direction: row-reverse; }
  .sim-panel { width: 320px; overflow: auto; }
  .sim-controls { max-height: none; }
}
`;
