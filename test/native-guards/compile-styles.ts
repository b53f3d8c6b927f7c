import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';

/** Compiles the classes in src/ and `extraPaths` as Metro does for a phone. */
export function compileNativeStyles(...extraPaths: string[]) {
  const css = execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli.js'),
      '--input=global.css',
      `--content=${['./src/**/*.{ts,tsx}', ...extraPaths].join()}`,
    ],
    {
      cwd: path.resolve(__dirname, '../..'),
      env: {
        ...process.env,
        NATIVEWIND_OS: 'android',
        BROWSERSLIST: 'last 1 chrome version',
      },
      stdio: 'pipe',
    },
  );
  return cssToReactNativeRuntime(css, {
    inlineRem: 16,
    ignorePropertyWarningRegex: ['^--tw-'],
  });
}
