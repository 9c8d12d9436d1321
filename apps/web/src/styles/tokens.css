:root {
  color-scheme: light dark;

  --color-screen-start: #fedfce;
  --color-screen-end: #ffe3c3;
  --color-card: #ffffff;
  --color-text: #3e3e3e;
  --color-text-secondary: #585858;
  --color-accent: #9a4a00;
  --color-success: #256b25;
  --color-error: #b3261e;
  --color-neutral-surface: #f6f1ec;
  --color-accent-surface: #fff4e0;
  --color-success-surface: #eaf5e7;
  --color-error-surface: #fff1ef;
  --color-border: #8a7868;
  --color-divider: #efe3d8;
  --color-track: rgb(154 74 0 / 10%);
  --color-scrim: rgb(45 27 14 / 55%);
  --color-primary: #f7ba53;
  --color-on-primary: #3e3e3e;
  --gradient-primary: linear-gradient(135deg, #f7ba53, #f7a053);

  --color-chart: #d97c1a;
  --color-chart-onboarding: #f7cf8a;
  --color-chart-completed: #6f3500;
  --color-chart-withdrawn: #a39a92;

  --font-title: 1.75rem;
  --font-heading: 1.375rem;
  --font-subheading: 1.125rem;
  --font-body: 1rem;
  --font-label: 0.875rem;
  --font-caption: 0.75rem;

  --radius-control: 12px;
  --radius-card: 18px;
  --control-height: 44px;
  --shadow-card: 0 2px 8px rgb(90 45 0 / 8%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-screen-start: #2d1b0e;
    --color-screen-end: #3d2412;
    --color-card: #2c2c2e;
    --color-text: #ffffff;
    --color-text-secondary: rgb(255 255 255 / 70%);
    --color-accent: #f7ba53;
    --color-success: #5dc35d;
    --color-error: #ff7a7a;
    --color-neutral-surface: #3a3a3d;
    --color-accent-surface: #43382a;
    --color-success-surface: #243526;
    --color-error-surface: #452827;
    --color-border: #938a82;
    --color-divider: #414144;
    --color-track: rgb(255 255 255 / 10%);
    --color-scrim: rgb(0 0 0 / 70%);

    --color-chart: #f7ad53;
    --color-chart-onboarding: #ffe9c7;
    --color-chart-completed: #b8661a;
    --color-chart-withdrawn: #85807b;

    --shadow-card: 0 2px 8px rgb(0 0 0 / 30%);
  }
}
