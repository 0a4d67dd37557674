import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import rootManifest from '../../../../package.json';

const dockerfile = readFileSync(new URL('../../../../Dockerfile', import.meta.url), 'utf8');

test('the image runs the command of `npm start`', () => {
  const imageCommand = JSON.parse(/^CMD (.+)$/m.exec(dockerfile)[1]).join(' ');

  expect(rootManifest.scripts.start).toBe(`exec ${imageCommand}`);
});

test.each(readdirSync(new URL('../../../../packages', import.meta.url)))(
  'the image installs packages/%s',
  (name) => {
    expect(dockerfile).toContain(`COPY packages/${name}/package.json packages/${name}/`);
  },
);
