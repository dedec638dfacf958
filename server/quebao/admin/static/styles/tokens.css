@font-face {
  font-family: Fredoka;
  font-weight: 600 700;
  font-display: swap;
  src: url('../fonts/Fredoka-SemiBold.woff');
}
@font-face {
  font-family: 'Nunito Sans';
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/NunitoSans-Regular.woff');
}
@font-face {
  font-family: 'Nunito Sans';
  font-weight: 700;
  font-display: swap;
  src: url('../fonts/NunitoSans-Bold.woff');
}
@font-face {
  font-family: 'Quebao Kai';
  font-display: swap;
  src: url('../fonts/QuebaoKai.ttf');
}

:root {
  color-scheme: light dark;

  --background: #f7f1e5;
  --surface: #fff;
  --surface-group: #ebe1cc;
  --divider: #ece5d6;
  --outline: #868ca1;
  --text: #1a2033;
  --text-muted: #596078;
  --accent: #c93f27;
  --on-accent: #fff;
  --highlight: #ffd25a;
  --on-highlight: #1a2033;
  --primary: #21449c;
  --primary-dark: #152c69;
  --primary-surface: #e4ecff;
  --on-primary: #fff9ee;
  --on-primary-muted: #c3d3fa;
  --link: #21449c;
  --on-link: #fff9ee;
  --positive-surface: #fdece3;
  --positive-text: #a8321c;
  --negative-surface: #272d42;
  --negative-inset: #373f5a;
  --negative-text-muted: #bcc2d8;
  --negative-seal: #596283;
  --correct-surface: #e2f4d2;
  --correct-text: #2f6a12;
  --incorrect-surface: #fdebc4;
  --incorrect-text: #7d5000;
  --scene-sky: #e4ecff;
  --scene-mountains: #c5d5fa;
  --scene-ground: #a8bff5;
  --mascot-backdrop: transparent;

  --font-body: 'Nunito Sans', system-ui, sans-serif;
  --font-heading: Fredoka, system-ui, sans-serif;
  --font-kai: 'Quebao Kai', TW-Kai, 'Kaiti TC', BiauKai, DFKai-SB, serif;

  --radius-header: 26px;
  --radius-card: 24px;
  --radius-option: 20px;
  --radius-button: 18px;
  --radius-chip: 14px;
  --gutter: 16px;
  --touch-target: 44px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #10141f;
    --surface: #1c2232;
    --surface-group: #05070d;
    --divider: #2e364c;
    --outline: #727a96;
    --text: #f1f0ea;
    --text-muted: #a4abc2;
    --accent: #ff8a6b;
    --on-accent: #2b0d05;
    --primary: #1b3478;
    --primary-dark: #111f4a;
    --primary-surface: #26355e;
    --link: #9cbeff;
    --on-link: #10141f;
    --positive-surface: #3a2622;
    --positive-text: #ffb09a;
    --negative-surface: #332e52;
    --negative-inset: #211d39;
    --negative-text-muted: #c6c4e0;
    --correct-surface: #22361a;
    --correct-text: #b5e48c;
    --incorrect-surface: #3b2f12;
    --incorrect-text: #ffd27a;
    --mascot-backdrop: var(--scene-sky);
  }
}
