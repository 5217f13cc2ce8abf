import { execFileSync } from 'node:child_process';

/** The style sheet as it is built for phones, which differs from the preview's. */
export const nativeCss = () =>
  execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: 'pipe',
    encoding: 'utf8',
  });
