:root {
  color-scheme: light dark;
  --primary: #6b2456;
  --on-primary: #ffffff;
  --primary-tint: #f6eaf2;
  --background: #fbf9f7;
  --surface: #ffffff;
  --fill: #f2eeea;
  --border: #e8e2de;
  --text: #211c20;
  --muted: #6b6269;
  --success: #1f6b4e;
  --success-tint: #e4f3eb;
  --warning: #7d5200;
  --warning-tint: #fcf1d8;
  --error: #b3261e;
  --error-tint: #fbe9e7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --primary: #e9b3d6;
    --on-primary: #2b0f23;
    --primary-tint: #35222f;
    --background: #121013;
    --surface: #1d1a1e;
    --fill: #282429;
    --border: #322d33;
    --text: #f3eff2;
    --muted: #aaa1a8;
    --success: #7bd3ac;
    --success-tint: #172e25;
    --warning: #f0c674;
    --warning-tint: #33290f;
    --error: #f2a19b;
    --error-tint: #3a1c1a;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 8px 16px 32px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 -apple-system,
    Roboto,
    Arial,
    'PingFang SC',
    'Noto Sans CJK SC',
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 8px;
  color: var(--primary);
}
header strong {
  flex: 1;
  font-size: 1.25rem;
}
main {
  display: grid;
  gap: 12px;
}
h1 {
  margin: 8px 0 4px;
  font-size: 1.375rem;
}
h2 {
  font-size: 1.0625rem;
}
button,
.language {
  border: 0;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
.language {
  display: block;
  padding: 10px 4px 10px 12px;
  background: none;
  color: var(--primary);
  text-decoration: none;
}
.submit {
  width: 100%;
  min-height: 50px;
  border-radius: 10px;
  background: var(--primary);
  color: var(--on-primary);
}
.verdict {
  padding: 24px 20px;
  border-radius: 14px;
  background: var(--primary-tint);
  color: var(--primary);
  text-align: center;
}
.verdict .mark {
  fill: none;
  stroke: var(--surface);
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.genuine {
  background: var(--success-tint);
  color: var(--success);
}
.repeat,
.limited,
.failed {
  background: var(--warning-tint);
  color: var(--warning);
}
.notFound,
.revoked,
.malformed {
  background: var(--error-tint);
  color: var(--error);
}
.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
}
.card img {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 10;
  background: var(--fill);
  object-fit: cover;
}
.caption {
  padding: 12px 16px;
}
.code {
  font-size: 1.125rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.08em;
}
.centered {
  text-align: center;
}
.muted,
dt {
  color: var(--muted);
  font-size: 0.875rem;
}
dl {
  padding: 0 16px;
}
dl div {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  padding: 12px 0;
}
dl div + div {
  border-top: 1px solid var(--border);
}
dt {
  flex: none;
}
dd {
  font-weight: 600;
  text-align: right;
}
