@font-face {
  font-family: Montserrat;
  src: url(fonts/montserrat-latin-400-normal.woff2);
  font-display: swap;
}

@font-face {
  font-family: Montserrat;
  font-weight: 600;
  src: url(fonts/montserrat-latin-600-normal.woff2);
  font-display: swap;
}

@font-face {
  font-family: 'Cormorant Garamond';
  font-weight: 600;
  src: url(fonts/cormorant-garamond-latin-600-normal.woff2);
  font-display: swap;
}

:root {
  --bar: #143f45;
  --action: #0f5f65;
  --secondary: #5b6470;
  --serif: 'Cormorant Garamond', Georgia, serif;
}

* { box-sizing: border-box; }

body {
  margin: 0;
  color: #1a1a1a;
  background: #fff;
  font: 15px/1.55 Montserrat, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header {
  padding: 40px 20px 56px;
  background: var(--bar);
  text-align: center;
  text-transform: uppercase;
}

header p { margin: 0; }
.wordmark { color: #d9bc7e; font: 600 30px/1.2 var(--serif); letter-spacing: 0.2em; }
.tagline { color: #c9d8da; font-size: 11px; letter-spacing: 0.14em; }

main {
  max-width: 600px;
  margin: -20px auto 0;
  padding: 24px 20px 48px;
  border-radius: 20px 20px 0 0;
  background: #fff;
}

h1, h2 { margin: 0 0 8px; color: var(--bar); font: 600 30px/1.15 var(--serif); }
h2 { margin-top: 32px; font-size: 26px; }
p, dl { margin: 0 0 12px; }
a { color: var(--action); font-weight: 600; }
section:focus { outline: none; }
.secondary, .hint, dd { color: var(--secondary); }
.hint { margin: 4px 0 0; font-size: 12px; }

dl { padding: 0 16px; border: 1px solid #e5e7eb; border-radius: 14px; }
dt { padding-top: 12px; font-weight: 600; }
dd + dt { border-top: 1px solid #e5e7eb; }
dd { margin: 0; padding-bottom: 12px; }

label { display: block; margin: 16px 0 6px; font-size: 13px; font-weight: 600; }
input, button { width: 100%; min-height: 52px; font: inherit; font-size: 16px; }
input { padding: 0 16px; border: 1px solid #d9dee3; border-radius: 12px; }
input:focus-visible, button:focus-visible { outline: 2px solid var(--action); outline-offset: 1px; }

button {
  margin-top: 24px;
  border: 0;
  border-radius: 14px;
  color: #fff;
  background: var(--action);
  font-weight: 600;
  cursor: pointer;
}

button:active, button:disabled { opacity: 0.7; }

.error { margin: 0; }

.error:not(:empty) {
  margin-top: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  color: #991b1b;
  background: #fee2e2;
  font-size: 13px;
}
